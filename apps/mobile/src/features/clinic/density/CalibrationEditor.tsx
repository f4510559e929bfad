import { calibrationInput, factLine, parseOrRefuse, type CloseUp, type Point } from '@dermomap/core';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { CameraStage, type CameraHandle } from '@/components/camera/CameraStage';
import { LocalPhoto } from '@/components/camera/LocalPhoto';
import { ShutterRow } from '@/components/camera/ShutterRow';
import { showRefusal } from '@/components/forms/showRefusal';
import { FullScreen, useZoom } from '@/components/photo';
import { Outlines } from '@/components/photo/Outlines';
import { PhotoEditor } from '@/components/photo/PhotoEditor';
import { PinMarker } from '@/components/photo/PinMarker';
import { useUndo } from '@/components/photo/useUndo';
import { Button, FormField, messageOf, Notice, Text, useToast } from '@/components/ui';
import type { CameraStatus } from '@/services/camera';
import { pickFile, preparePhoto, type PickedFile, type PreparedPhoto } from '@/services/import';
import { useApi } from '@/state';

interface CalibrationEditorProps {
  /** Its device note and magnification name what is calibrated. */
  closeUp: CloseUp;
  onClose: () => void;
}

const TITLE = 'Calibrate';
const opticsLine = ({ device_note, magnification }: CloseUp): string =>
  factLine([device_note, `${magnification}×`]);
const sizeOf = ({ width, height }: CloseUp | PreparedPhoto): string =>
  [width ?? 0, height ?? 0].sort((a, b) => b - a).join(' by ');

function RulerShot(
  props: CalibrationEditorProps & { onPhoto: (photo: PreparedPhoto) => void },
): ReactElement {
  const { closeUp, onClose, onPhoto } = props;
  const camera = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<CameraStatus>('starting');
  const [problem, setProblem] = useState<string>();

  async function take(getting: Promise<PickedFile | null | undefined> | undefined): Promise<void> {
    try {
      const file = await getting;
      if (!file) return;
      const photo = await preparePhoto(file);
      if (!photo.preview) return setProblem('This device cannot show that file. Use a JPEG or a PNG.');
      if (sizeOf(photo) === sizeOf(closeUp)) return onPhoto(photo);
      setProblem(
        `That photo is ${sizeOf(photo)} pixels, and the close-up is ${sizeOf(closeUp)}. Take both the same way, uncropped.`,
      );
    } catch (error) {
      setProblem(messageOf(error));
    }
  }
  const importFrom = (source: Parameters<typeof pickFile>[0]): void => void take(pickFile(source));

  return (
    <FullScreen title={TITLE} subtitle={opticsLine(closeUp)} onClose={onClose}>
      <CameraStage ref={camera} subject="close-up" onStatus={setStatus} onImport={importFrom} />
      {problem && <Notice tone="error" message={problem} />}
      <Text align="center">Photograph a ruler through this dermatoscope, just as you take a close-up.</Text>
      {status === 'live' && (
        <ShutterRow ready onShoot={() => void take(camera.current?.shoot())} onImport={importFrom} />
      )}
    </FullScreen>
  );
}

function RulerMarks({
  closeUp,
  photo,
  onClose,
}: CalibrationEditorProps & { photo: PreparedPhoto }): ReactElement {
  const api = useApi();
  const toast = useToast();
  const zoom = useZoom();
  const form = useForm({ defaultValues: { length_mm: '' } });
  const history = useUndo<Point[]>(() => [0.25, 0.75].map((x) => ({ x, y: 0.5 })));
  const ends = history.value;
  const lines = useMemo(() => [ends], [ends]);
  const { errors, isSubmitting } = form.formState;

  const save = form.handleSubmit(async ({ length_mm }) => {
    const { device_note, magnification } = closeUp;
    const marks = { device_note, magnification, width: photo.width, height: photo.height, ends, length_mm };
    try {
      await api.post('/calibrations', parseOrRefuse(calibrationInput, marks));
      toast('Calibration saved');
      onClose();
    } catch (error) {
      showRefusal(form, error);
    }
  });

  return (
    <PhotoEditor
      title={TITLE}
      subtitle={opticsLine(closeUp)}
      {...{ zoom, history, onClose }}
      photo={
        <LocalPhoto fill testID="ruler" {...{ photo, zoom }} label="Photo of a ruler">
          <Outlines lines={lines} look="dashed" open />
          {ends.map((end, index) => (
            <PinMarker
              key={index}
              {...end}
              id={String(index)}
              look="placing"
              label={`Ruler mark ${index + 1}`}
              onMove={(_, to) => history.change((all) => all.map((one, at) => (at === index ? to : one)))}
            />
          ))}
        </LocalPhoto>
      }
      footer={<Button label="Save calibration" busy={isSubmitting} onPress={() => void save()} />}
    >
      {errors.root && <Notice tone="error" message={errors.root.message} />}
      <Text color="secondary">Drag the two marks onto lines of the ruler, as far apart as you can.</Text>
      <FormField
        control={form.control}
        name="length_mm"
        label="Length between the marks"
        unit="mm"
        inputMode="decimal"
        onSubmitEditing={() => void save()}
      />
    </PhotoEditor>
  );
}

/** Takes the scale of a dermatoscope from a photo of a ruler, for the whole practice. The photo is not kept. */
export function CalibrationEditor(props: CalibrationEditorProps): ReactElement {
  const [photo, setPhoto] = useState<PreparedPhoto>();
  return photo ? <RulerMarks {...props} photo={photo} /> : <RulerShot {...props} onPhoto={setPhoto} />;
}
