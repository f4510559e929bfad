import { labelOf, type Chart, type CloseUp, type DensityEntry, type HairCount } from '@dermomap/core';
import { useState, type ReactElement } from 'react';
import { Button, Inline, Notice, Text } from '@/components/ui';
import { CalibrationEditor } from './CalibrationEditor';
import { CountEditor } from './CountEditor';
import { useField } from './useField';

interface CountingProps {
  chart: Chart;
  closeUp: CloseUp;
  entry: DensityEntry | undefined;
  editable: boolean;
  onSave: (count: HairCount) => Promise<unknown>;
}

/** The ways into counting a close-up and calibrating its dermatoscope, and whether that is calibrated. */
export function Counting({ chart, closeUp, entry, editable, onSave }: CountingProps): ReactElement {
  const [open, setOpen] = useState<'count' | 'calibration'>();
  const field = useField(closeUp, entry?.count);
  const named = closeUp.device_note !== '' && closeUp.magnification !== null;
  const count = entry?.count;
  const outdated = count && field?.width !== count.field_mm?.width && field !== null;
  const close = (): void => setOpen(undefined);

  const controls = (
    <>
      <Inline gap="sm" wrap>
        <Button
          compact
          variant="secondary"
          icon="grid-outline"
          label={count ? 'Edit the count' : 'Count hairs'}
          disabled={closeUp.width === null}
          onPress={() => setOpen('count')}
          style={{ flexGrow: 1 }}
        />
        {named && closeUp.width !== null && (
          <Button
            compact
            variant={field ? 'quiet' : 'secondary'}
            label={field ? 'Calibrate again' : 'Calibrate'}
            onPress={() => setOpen('calibration')}
            style={{ flexGrow: 1 }}
          />
        )}
      </Inline>
      <Text variant="caption">
        {field &&
          `Calibrated: this close-up shows ${field.width.toFixed(1)} by ${field.height.toFixed(1)} mm.`}
        {!field && named && 'This dermatoscope is not calibrated at this magnification and photo size.'}
        {!field &&
          !named &&
          "A count gives a density once the close-up's device and magnification are noted, and calibrated."}
      </Text>
      {outdated && (
        <Notice tone="waiting" message="This count was not made with the calibration that now matches.">
          <Button compact variant="secondary" label="Review the count" onPress={() => setOpen('count')} />
        </Notice>
      )}
    </>
  );
  return (
    <>
      {editable && controls}
      {open === 'count' && (
        <CountEditor
          {...{ chart, closeUp, count, onSave }}
          title={`Count: ${labelOf(chart, closeUp)}`}
          onClose={close}
        />
      )}
      {open === 'calibration' && <CalibrationEditor closeUp={closeUp} onClose={close} />}
    </>
  );
}
