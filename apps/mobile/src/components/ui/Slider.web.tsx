import { i18n } from '@dermomap/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/state/theme';
import { radius, shadow, size } from '@/constants';
import type { SliderProps } from './Slider';

const HANDLE = 26;

/** The browser's own range input, unseen, over a drawn track: it brings the keyboard and screen readers with it. */
export function Slider({ label, min, max, value, onChange }: SliderProps): ReactElement {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const along = `${(100 * ((value ?? min) - min)) / (max - min)}%` as const;
  return (
    <View style={styles.slider}>
      <View style={styles.track}>
        <View style={[styles.filled, { width: along }]} />
        <View
          style={[
            styles.handle,
            { left: along },
            value === undefined && styles.blank,
            focused && styles.focused,
          ]}
        />
      </View>
      <input
        type="range"
        aria-label={label}
        aria-valuetext={value === undefined ? i18n.t('Not answered') : undefined}
        {...{ min, max }}
        value={value ?? min}
        onChange={({ target }) => onChange(target.valueAsNumber)}
        onFocus={({ target }) => setFocused(target.matches(':focus-visible'))}
        onBlur={() => setFocused(false)}
        style={{
          position: 'absolute',
          inset: 0,
          width: '100%',
          height: '100%',
          margin: 0,
          opacity: 0,
          cursor: 'pointer',
        }}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  slider: { height: size.target, justifyContent: 'center', paddingHorizontal: HANDLE / 2 },
  track: {
    height: 6,
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.hairline,
  },
  filled: { height: 6, borderRadius: radius.round, backgroundColor: colors.accent },
  handle: {
    position: 'absolute',
    width: HANDLE,
    height: HANDLE,
    marginLeft: -HANDLE / 2,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.card,
    ...shadow.card,
  },
  blank: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.outline },
  focused: { outlineStyle: 'solid', outlineWidth: 2, outlineOffset: 2, outlineColor: colors.accent },
}));
