import type { ReactElement, ReactNode } from 'react';
import { radius, space, type ColorName } from '@/constants';
import { useTheme } from '@/state/theme';
import { Icon, type IconName } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';
import { useCramped } from './useCramped';

export type NoticeTone = 'info' | 'done' | 'waiting' | 'error';

export interface NoticeProps {
  tone?: NoticeTone;
  title?: string;
  message?: string;
  icon?: IconName;
  /** Beneath the text, such as compact buttons. */
  children?: ReactNode;
}

export const TONES: Record<NoticeTone, { color: ColorName; icon: IconName }> = {
  info: { color: 'accent', icon: 'information-circle-outline' },
  done: { color: 'done', icon: 'checkmark-circle-outline' },
  waiting: { color: 'waiting', icon: 'time-outline' },
  error: { color: 'error', icon: 'alert-circle-outline' },
};

/** A message that stays in the page. Screen readers announce an error as it appears. */
export function Notice({ tone = 'info', title, message, icon, children }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { color } = TONES[tone];
  const cramped = useCramped();
  return (
    <Stack
      role={tone === 'error' ? 'alert' : undefined}
      aria-live={tone === 'error' ? 'assertive' : 'polite'}
      gap={cramped ? space.xs : 10}
      style={{
        flexDirection: cramped ? 'column' : 'row',
        padding: 14,
        borderRadius: radius.field,
        borderWidth: 1,
        borderColor: `${colors[color]}40`,
        backgroundColor: `${colors[color]}12`,
      }}
    >
      <Icon name={icon ?? TONES[tone].icon} size={21} color={color} />
      <Stack gap={space.xs} grow={!cramped}>
        {title ? <Text variant="strong">{title}</Text> : null}
        {message ? <Text>{message}</Text> : null}
        {children ? (
          <Stack gap="sm" style={{ marginTop: space.xs }}>
            {children}
          </Stack>
        ) : null}
      </Stack>
    </Stack>
  );
}
