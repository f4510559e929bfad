import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { encode } from 'uqr';
import { radius } from '@/constants';

const MOST_WIDTH = 260;

/**
 * Black on white with a quiet zone in both themes, since not every camera reads an inverted code. It is drawn with
 * plain views, which keeps the SVG library out of the script that loads before sign-in.
 */
export function QrCode({ text, label }: { text: string; label: string }): ReactElement {
  const { side, bars } = useMemo(() => {
    const { size, data } = encode(text, { ecc: 'M', border: 4 });
    const cell = Math.floor(MOST_WIDTH / size);
    const bars = data.flatMap((row, y) =>
      [...row.map(Number).join('').matchAll(/1+/g)].map(({ 0: run, index }) => ({
        left: index * cell,
        top: y * cell,
        width: run.length * cell,
        height: cell,
      })),
    );
    return { side: size * cell, bars };
  }, [text]);
  return (
    <View accessible role="img" aria-label={label} style={[styles.code, { width: side, height: side }]}>
      {bars.map((bar, at) => (
        <View key={at} style={[styles.bar, bar]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  code: { alignSelf: 'center', borderRadius: radius.field, backgroundColor: 'white' },
  bar: { position: 'absolute', backgroundColor: 'black' },
});
