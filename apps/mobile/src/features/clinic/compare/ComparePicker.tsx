import { imageOf, visitName, type Subject, type Visit } from '@dermomap/core';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip, FieldFrame, Inline, SelectField } from '@/components/ui';

interface ComparePickerProps {
  subjects: readonly Subject[];
  subject: Subject;
  onSubject: (key: string) => void;
  visits: readonly Visit[];
  chosenIds: readonly string[];
  onChoose: (ids: string[]) => void;
}

const KINDS: Record<Subject['kind'], string> = { angle: 'Angle', extra: 'Extra photo', site: 'Site' };

/** Picks an angle, an extra photo or a site, and the encounters to show it in. */
export function ComparePicker({
  subjects,
  subject,
  onSubject,
  visits,
  chosenIds,
  onChoose,
}: ComparePickerProps): ReactElement {
  const row = useRef<ScrollView>(null);
  return (
    <Inline align="flex-start" wrap>
      <View style={styles.subject}>
        <SelectField
          label="Angle or site"
          options={subjects.map(({ key, label, kind }) => ({
            value: key,
            label: `${KINDS[kind]}: ${label}`,
          }))}
          value={subject.key}
          onChange={onSubject}
        />
      </View>
      <View style={styles.visits}>
        <FieldFrame label={`Encounters · ${chosenIds.length} of ${visits.length} chosen`}>
          <ScrollView
            ref={row}
            onContentSizeChange={() => row.current?.scrollToEnd({ animated: false })}
            horizontal
            role="group"
            aria-label="Encounters"
            contentContainerStyle={styles.chips}
          >
            {visits.map((visit) => {
              const selected = chosenIds.includes(visit.id);
              const lacking = !imageOf(visit, subject.key);
              return (
                <Chip
                  key={visit.id}
                  label={visitName(visits, visit)}
                  detail={lacking ? 'No image' : visit.source === 'patient' ? 'Home' : undefined}
                  selected={selected}
                  onPress={() =>
                    onChoose(selected ? chosenIds.filter((id) => id !== visit.id) : [...chosenIds, visit.id])
                  }
                  style={styles.chip}
                />
              );
            })}
          </ScrollView>
        </FieldFrame>
      </View>
    </Inline>
  );
}

const styles = StyleSheet.create({
  subject: { flexGrow: 1, flexShrink: 1, flexBasis: 260 },
  visits: { flexGrow: 100, flexShrink: 1, flexBasis: 320, minWidth: 0 },
  chips: { gap: 6 },
  chip: { minHeight: 50 },
});
