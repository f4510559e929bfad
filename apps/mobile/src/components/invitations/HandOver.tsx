import { INVITATION_DAYS, type Delivery } from '@dermomap/core';
import { setStringAsync } from 'expo-clipboard';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { Button, Dialog, Notice, Text } from '@/components/ui';
import { radius } from '@/constants';

/** Black on white with a quiet zone in both themes, since not every camera reads an inverted code. */
function QrCode({ text }: { text: string }): ReactElement {
  const { size, path } = useMemo(() => {
    const { size, data } = encode(text, { ecc: 'M', border: 4 });
    const squares = data.flatMap((row, y) => row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')));
    return { size, path: squares.join('') };
  }, [text]);
  return (
    <View accessible role="img" aria-label="QR code of the invitation link" style={styles.code}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} fill="white" />
        <Path d={path} fill="black" />
      </Svg>
    </View>
  );
}

const WHY_NOT_MAILED: Partial<Record<Delivery['delivery'], string>> = {
  no_mail: 'This server sends no mail, so hand the link over yourself.',
  mail_failed: 'The mail could not be sent. Hand the link over, or check the address and resend later.',
};

export interface HandOverProps {
  invitation: Delivery & { email: string | null; warning?: string | null };
  /** Who has accepted it while it was on show. */
  acceptedBy?: string;
  onClose: () => void;
}

/** Says that an invitation was mailed, or shows its link and QR code to hand over. */
export function HandOver({ invitation, acceptedBy, onClose }: HandOverProps): ReactElement {
  const { delivery, link, email, warning } = invitation;
  const [copied, setCopied] = useState(false);
  const why = WHY_NOT_MAILED[delivery];
  const done = <Button label="Done" onPress={onClose} />;
  if (acceptedBy) {
    return (
      <Dialog
        title="Invitation accepted"
        message={`${acceptedBy} now has access.`}
        onClose={onClose}
        actions={done}
      />
    );
  }
  return (
    <Dialog
      title={link ? 'Hand over this link' : 'Invitation sent'}
      message={`The invitation${email ? ` for ${email}` : ''} works once, within ${INVITATION_DAYS} days.`}
      onClose={onClose}
      actions={done}
    >
      {warning && <Notice tone="waiting" icon="people-outline" message={warning} />}
      {why && <Notice tone="waiting" icon="mail-outline" message={why} />}
      {link && (
        <>
          <QrCode text={link} />
          <Text selectable variant="caption" align="center">
            {link}
          </Text>
          <Button
            variant="secondary"
            icon={copied ? 'checkmark' : 'copy-outline'}
            label={copied ? 'Copied' : 'Copy link'}
            onPress={() => void setStringAsync(link).then(setCopied)}
          />
        </>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  code: { width: 240, height: 240, alignSelf: 'center', borderRadius: radius.field, overflow: 'hidden' },
});
