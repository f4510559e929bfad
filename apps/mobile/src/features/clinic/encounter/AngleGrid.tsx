import {
  ANGLE_CODES,
  ANGLES,
  countOf,
  countSites,
  idsInError,
  pinsOf,
  shotsOf,
  siteFinder,
  type AngleCode,
  type Pin,
} from '@dermomap/core';
import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  Badge,
  Icon,
  Inline,
  Section,
  Text,
  themedStyles,
  Touchable,
  useCramped,
  useFontScale,
  useWide,
} from '@/components/ui';
import { radius, routes, space } from '@/constants';
import { Photo } from '@/components/photo';
import type { OpenEncounter } from '@/features/clinic/gates/EncounterGate';

/** Below this width, the word "sites" would take a second line over the photo. */
const NARROW_BELOW = 360;

function Slot({
  chart,
  encounter,
  editable,
  angle,
  pins,
}: OpenEncounter & { angle: AngleCode; pins: Pin[] }): ReactElement {
  const styles = useStyles();
  const [photo] = shotsOf(chart, encounter.id, angle);
  const { label } = ANGLES[angle];
  const siteOf = siteFinder(chart.sites);
  // Close-ups outlive their photo, and the map is the way to them.
  const hasMap =
    photo !== undefined ||
    chart.close_ups.some(
      (row) => row.encounter_id === encounter.id && siteOf(row.site_id)?.angle_code === angle,
    );
  const all = countSites(pins);
  const captured = countSites(pins.filter((pin) => pin.state !== 'hollow'));
  const sites = all === 0 ? '' : `${captured < all ? `${captured} of ` : ''}${countOf(all, 'site')}`;
  const narrow = useWindowDimensions().width / useFontScale() < NARROW_BELOW;
  const route = hasMap ? routes.map : routes.capture;
  return (
    <View style={styles.place}>
      <Touchable
        aria-label={
          hasMap
            ? `Open ${label} photo${sites && `, ${sites}`}`
            : editable
              ? `Capture ${label}`
              : `${label}, no photo`
        }
        disabled={!hasMap && !editable}
        onPress={() => router.push(route(chart.patient.id, encounter.id, angle))}
        style={styles.slot}
      >
        {photo ? (
          <Photo photo={photo} fit="cover" />
        ) : (
          <View style={styles.empty}>
            <Icon name={editable ? 'camera-outline' : 'remove'} size={26} color="accent" />
          </View>
        )}
        <Text variant="caption" align="center" struck={photo && idsInError(chart).has(photo.id)}>
          {label}
        </Text>
      </Touchable>
      {sites !== '' && (
        <View aria-hidden style={styles.sites}>
          <Badge tone="photo" label={narrow ? `${captured} of ${all}` : sites} />
        </View>
      )}
    </View>
  );
}

export function AngleGrid(open: OpenEncounter): ReactElement {
  const { chart, encounter } = open;
  const pins = useMemo(() => pinsOf(chart, encounter.id), [chart, encounter.id]);
  const taken = ANGLE_CODES.filter((angle) => shotsOf(chart, encounter.id, angle).length > 0).length;
  const cramped = useCramped();
  const across = useWide() ? 6 : cramped ? 2 : 3;
  const rows = Array.from({ length: 6 / across }, (_, at) =>
    ANGLE_CODES.slice(at * across, (at + 1) * across),
  );
  const due = pins.filter((pin) => pin.state === 'hollow').length;
  return (
    <Section
      title="Photos"
      aside={`${taken} of 6 angles${due > 0 ? ` · ${countOf(due, 'site')} due` : ''}`}
      style={{ marginVertical: 0 }}
    >
      {rows.map((row) => (
        <Inline key={row[0]} gap="sm" align="flex-start">
          {row.map((angle) => (
            <Slot key={angle} {...open} angle={angle} pins={pins.filter((pin) => pin.angle_code === angle)} />
          ))}
        </Inline>
      ))}
    </Section>
  );
}

const useStyles = themedStyles((colors) => ({
  place: { flex: 1 },
  slot: { gap: 6, borderRadius: radius.photo },
  empty: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.photo,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  sites: { position: 'absolute', left: space.xs, top: space.xs, pointerEvents: 'none' },
}));
