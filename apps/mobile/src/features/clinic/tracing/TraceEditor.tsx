import { MOST_PATCHES, toCorner, toPoint, tracedLoss, TRACING_METHOD } from '@dermomap/core';
import type { AngleCode, Photo, Point, TracedPatch, Tracing } from '@dermomap/core';
import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useZoom, ZoomablePhoto } from '@/components/photo';
import { Outlines, TracingOverlay } from '@/components/photo/Outlines';
import { PhotoEditor } from '@/components/photo/PhotoEditor';
import { usePointing } from '@/components/photo/usePointing';
import { useUndo } from '@/components/photo/useUndo';
import { useFrame } from '@/components/photo/ZoomFrame';
import { Button, IconButton, Inline, Notice, Stack, Text, type IconName } from '@/components/ui';
import { guideFor, handlesOn } from './guides';
import { PatchList } from './PatchList';
import { RegionControls, RegionHandles } from './RegionStep';
import { handlesOf, outlineOf, regionThrough } from './shapes';

export interface TraceEditorProps {
  photo: Photo;
  angle: AngleCode;
  title: string;
  subtitle?: string;
  /** One to carry on with. It must be of this photo. */
  tracing?: Tracing | null;
  onDone: (tracing: Tracing) => void;
  onClose: () => void;
  /** Beneath the view's figure, such as the total that it would give. */
  footer?: (percent: number) => ReactNode;
}

type Tool = 'draw' | 'corners' | 'move';

const TOOLS: { tool: Tool; icon: IconName; label: string; hint: string }[] = [
  {
    tool: 'draw',
    icon: 'pencil-outline',
    label: 'Draw',
    hint: 'Draw round each patch. Zoom in for small ones.',
  },
  {
    tool: 'corners',
    icon: 'locate-outline',
    label: 'Corner by corner',
    hint: 'Move the cross-hair to each corner of a patch and press it, or use the arrow keys and Enter.',
  },
  { tool: 'move', icon: 'hand-left-outline', label: 'Move the photo', hint: 'Zoom in, then drag the photo.' },
];

/** A patch's `corners` so far are part of the work, so that Undo takes them back one by one. */
type Work = Pick<Tracing, 'region' | 'patches'> & { corners: Point[] };

function Stroke(): ReactElement {
  return <Outlines lines={useFrame().stroke} open />;
}

/** Fits a view's region over its photo, then takes the patches. Its figure follows each change. */
export function TraceEditor(props: TraceEditorProps): ReactElement {
  const { photo, angle, tracing, onDone, footer, ...heading } = props;
  const guide = guideFor(angle);
  const zoom = useZoom();
  const history = useUndo<Work>(() => ({
    region: tracing?.region ?? regionThrough(handlesOn(guide, (photo.width ?? 3) / (photo.height ?? 4))),
    patches: tracing?.patches ?? [],
    corners: [],
  }));
  const { change } = history;
  const { region, patches, corners } = history.value;
  const [fitting, setFitting] = useState(!tracing);
  const [tool, setTool] = useState<Tool>('draw');
  const [chosen, setChosen] = useState(Infinity);
  const selected = Math.min(chosen, patches.length - 1);
  const full = patches.length >= MOST_PATCHES;

  const percent = useMemo(() => tracedLoss({ region, patches }), [region, patches]);
  const shown = useMemo(() => [{ region: fitting ? [] : region, patches }], [fitting, region, patches]);
  const highlighted = useMemo(() => [patches[selected]?.outline.map(toPoint) ?? []], [patches, selected]);
  const begun = useMemo(() => [corners, ...corners.map((corner) => [corner, corner])], [corners]);

  const fit = useCallback(
    (handles: Point[]) => change((work) => ({ ...work, region: regionThrough(handles) })),
    [change],
  );
  const setPatches = (next: TracedPatch[]): void => change((work) => ({ ...work, patches: next }));
  function enclose(line: Point[]): void {
    const outline = outlineOf(line);
    if (!outline) return;
    if (fitting) return fit(handlesOf(line.map(toCorner)));
    if (full) return;
    change((work) => ({ ...work, patches: [...work.patches, { outline, loss: 100 }], corners: [] }));
    setChosen(Infinity);
  }
  const pointing = usePointing(zoom, 'Add a corner here', (corner) =>
    change((work) => ({ ...work, corners: [...work.corners, corner] })),
  );
  function take(next: Tool): void {
    setTool(next);
    pointing.setAiming(next === 'corners');
  }

  const steps = fitting ? (
    <Button label="Next: draw the patches" disabled={percent === null} onPress={() => setFitting(false)} />
  ) : (
    <Inline gap="sm">
      <Stack grow gap={0} aria-live="polite">
        <Text variant="heading" tabular testID="traced-percent" maxFontSizeMultiplier={1.3}>
          {percent?.toFixed(1) ?? '–'}% lost
        </Text>
        {percent !== null && footer?.(percent)}
      </Stack>
      {corners.length > 0 ? (
        <Button label="Close patch" disabled={!outlineOf(corners)} onPress={() => enclose(corners)} />
      ) : (
        <Button
          label="Use this figure"
          disabled={percent === null}
          onPress={() => onDone({ method: TRACING_METHOD, region, patches })}
        />
      )}
    </Inline>
  );

  return (
    <PhotoEditor
      {...heading}
      {...{ zoom, history }}
      footer={steps}
      tools={TOOLS.filter((one) => !fitting || one.tool !== 'corners').map(({ tool: one, icon, label }) => (
        <IconButton
          key={one}
          {...{ icon, label }}
          variant={one === tool ? 'accent' : 'plain'}
          aria-pressed={one === tool}
          onPress={() => take(one)}
        />
      ))}
      photo={
        <ZoomablePhoto
          fill
          testID="trace-frame"
          {...{ photo, zoom }}
          label={heading.title}
          onStroke={tool === 'draw' ? enclose : undefined}
          onTap={pointing.aiming ? pointing.onTap : undefined}
        >
          {!fitting && patches.length > 1 && <Outlines lines={highlighted} look="bold" />}
          <TracingOverlay tracings={shown} />
          {fitting && <RegionHandles region={region} onChange={fit} />}
          {corners.length > 0 && <Outlines lines={begun} look="bold" open />}
          <Stroke />
          {pointing.crosshair}
        </ZoomablePhoto>
      }
    >
      {percent === null && (
        <Notice tone="error" message="The region is too small to measure. Undo, or enlarge it." />
      )}
      {fitting ? (
        <RegionControls guide={guide} region={region} onChange={fit} />
      ) : (
        <>
          {full && <Notice message={`A view can have ${MOST_PATCHES} patches. Draw round several as one.`} />}
          {(patches.length === 0 || tool !== 'draw') && (
            <Text color="secondary">{TOOLS.find((one) => one.tool === tool)?.hint}</Text>
          )}
          {patches.length > 0 && (
            <PatchList
              {...{ patches, selected }}
              onSelect={setChosen}
              onLoss={(loss) =>
                setPatches(patches.map((one, at) => (at === selected ? { ...one, loss } : one)))
              }
              onRemove={() => setPatches(patches.filter((_, at) => at !== selected))}
            />
          )}
          <Button
            compact
            variant="quiet"
            label="Adjust the region"
            onPress={() => {
              take('draw');
              setFitting(true);
            }}
          />
        </>
      )}
    </PhotoEditor>
  );
}
