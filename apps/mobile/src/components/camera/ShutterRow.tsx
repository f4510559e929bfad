import { i18n } from '@dermomap/core';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { IconButton, Inline, themedStyles, Touchable, useTheme, type IconName } from '@/components/ui';
import { radius } from '@/constants';
import { IMPORT_SOURCES, type ImportSource } from '@/services/import';

export const IMPORT_BUTTONS: Record<ImportSource, { label: string; icon: IconName }> = {
  library: { label: /* i18n */ 'Import from library', icon: 'images-outline' },
  files: { label: /* i18n */ 'Import a file', icon: 'folder-open-outline' },
};

export interface ShutterRowProps {
  onShoot: () => void;
  onImport: (source: ImportSource) => void;
  /** False until the camera is live. */
  ready: boolean;
  busy?: boolean;
  /** At the right, such as a button that switches cameras. */
  children?: ReactNode;
}

/** The shutter, with the ways to import at its left. */
export function ShutterRow({ onShoot, onImport, ready, busy, children }: ShutterRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Inline gap="xs" style={styles.row}>
      <Inline grow gap="xs" justify="center">
        {IMPORT_SOURCES.map((source) => (
          <IconButton
            key={source}
            icon={IMPORT_BUTTONS[source].icon}
            label={i18n.t(IMPORT_BUTTONS[source].label)}
            variant="well"
            disabled={busy}
            onPress={() => onImport(source)}
          />
        ))}
      </Inline>
      <Touchable
        aria-label={i18n.t('Take photo')}
        aria-busy={busy}
        disabled={!ready || busy}
        onPress={onShoot}
        style={[styles.ring, !ready && styles.waiting]}
      >
        <View style={styles.disc}>{busy && <ActivityIndicator aria-hidden color={colors.page} />}</View>
      </Touchable>
      <Inline grow gap="xs" justify="center">
        {children}
      </Inline>
    </Inline>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { width: '100%', maxWidth: 380, alignSelf: 'center' },
  ring: {
    width: 80,
    height: 80,
    padding: 4,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.accent,
  },
  disc: { flex: 1, justifyContent: 'center', borderRadius: radius.round, backgroundColor: colors.text },
  waiting: { opacity: 0.4 },
}));
