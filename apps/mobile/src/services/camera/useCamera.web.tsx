import { i18n } from '@dermomap/core';
import { useEffect, useRef, useState } from 'react';
import { draw, jpegOf } from '../import/codec.web';
import type { Camera, CameraStatus, CameraSubject, Facing } from './types';

const stop = (stream: MediaStream): void => stream.getTracks().forEach((track) => track.stop());

const CLOSE_UP_CAMERA = 'close-up-camera';
const SIZE = { width: { ideal: 4032 }, height: { ideal: 3024 } };

/** The camera chosen or, when there is none or it is unplugged, the one that faces the right way. */
async function open(facingMode: string, id: string | null): Promise<MediaStream> {
  const ask = (which: MediaTrackConstraints): Promise<MediaStream> =>
    navigator.mediaDevices.getUserMedia({ video: { ...which, ...SIZE } });
  if (!id) return ask({ facingMode });
  return ask({ deviceId: { exact: id } }).catch((error: Error) => {
    if (error.name === 'OverconstrainedError' || error.name === 'NotFoundError') return ask({ facingMode });
    throw error;
  });
}

/** The browser's cameras. It names them only once one has been allowed, so they are read again as `status` changes. */
function useCameras(status: CameraStatus): { id: string; label: string }[] {
  const [devices, setDevices] = useState<MediaDeviceInfo[]>([]);
  useEffect(() => {
    const read = (): void => void navigator.mediaDevices.enumerateDevices().then(setDevices);
    read();
    navigator.mediaDevices.addEventListener('devicechange', read);
    return () => navigator.mediaDevices.removeEventListener('devicechange', read);
  }, [status]);
  return devices.flatMap(({ kind, deviceId, label }) =>
    kind === 'videoinput' && label ? { id: deviceId, label } : [],
  );
}

/** expo-camera's browser view has no way to ask for more than the default 640 by 480 pixels. */
export function useCamera(facing: Facing, active: boolean, subject: CameraSubject): Camera {
  const [status, setStatus] = useState<CameraStatus>('starting');
  const [aspect, setAspect] = useState(3 / 4);
  const [running, setRunning] = useState<MediaTrackSettings>();
  const [chosen, setChosen] = useState(() => ({
    facing,
    id: subject === 'close-up' ? localStorage.getItem(CLOSE_UP_CAMERA) : null,
  }));
  const chosenId = chosen.facing === facing ? chosen.id : null;
  const cameras = useCameras(status);
  // A USB dermatoscope does not say which way it faces.
  const mirrored = running?.facingMode ? running.facingMode === 'user' : facing === 'front';
  const [attempt, setAttempt] = useState(0);
  const video = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    if (!active) return;
    let ended = false;
    const opening = open(facing === 'front' ? 'user' : 'environment', chosenId);
    opening.then(
      (stream) => {
        if (ended || !video.current) return;
        const [track] = stream.getVideoTracks();
        setRunning(track?.getSettings());
        track?.addEventListener('ended', () => setStatus('unavailable'));
        video.current.srcObject = stream;
      },
      (error: Error) => {
        if (!ended) setStatus(error.name === 'NotAllowedError' ? 'denied' : 'unavailable');
      },
    );
    return () => {
      ended = true;
      setStatus('starting');
      opening.then(stop, () => {});
    };
  }, [facing, chosenId, active, attempt]);

  function choose(id: string): void {
    if (subject === 'close-up') localStorage.setItem(CLOSE_UP_CAMERA, id);
    setChosen({ facing, id });
    setAttempt(attempt + 1);
  }

  return {
    status,
    aspect,
    mirrored,
    choice:
      cameras.length > 1 && (subject === 'close-up' || chosenId || (running && !running.facingMode))
        ? { cameras, id: status === 'unavailable' ? undefined : running?.deviceId, choose }
        : undefined,
    preview: (
      <video
        ref={video}
        aria-hidden
        autoPlay
        playsInline
        muted
        onPlaying={() => setStatus('live')}
        onResize={({ currentTarget: { videoWidth, videoHeight } }) => {
          if (videoHeight > 0) setAspect(videoWidth / videoHeight);
        }}
        style={{
          position: 'absolute',
          width: '100%',
          height: '100%',
          transform: mirrored ? 'scaleX(-1)' : undefined,
        }}
      />
    ),
    async take() {
      const frame = video.current;
      if (!frame?.videoWidth) throw new Error(i18n.t('The camera is not ready yet. Try again.'));
      return jpegOf(draw(frame, frame.videoWidth, frame.videoHeight), 0.95);
    },
    retry: () => setAttempt(attempt + 1),
  };
}
