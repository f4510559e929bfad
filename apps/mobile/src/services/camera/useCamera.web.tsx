import { useEffect, useRef, useState } from 'react';
import { draw, jpegOf } from '../import/codec.web';
import type { Camera, CameraStatus, Facing } from './types';

const stop = (stream: MediaStream): void => stream.getTracks().forEach((track) => track.stop());

/** expo-camera's browser view has no way to ask for more than the default 640 by 480 pixels. */
export function useCamera(facing: Facing, active: boolean): Camera {
  const [status, setStatus] = useState<CameraStatus>('starting');
  const [aspect, setAspect] = useState(3 / 4);
  const [mirrored, setMirrored] = useState(false);
  const [attempt, setAttempt] = useState(0);
  const video = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    if (!active) return;
    let ended = false;
    const facingMode = facing === 'front' ? 'user' : 'environment';
    const opening = navigator.mediaDevices.getUserMedia({
      video: { facingMode, width: { ideal: 4032 }, height: { ideal: 3024 } },
    });
    opening.then(
      (stream) => {
        if (ended || !video.current) return;
        const [track] = stream.getVideoTracks();
        // A USB dermatoscope does not say which way it faces.
        setMirrored((track?.getSettings().facingMode ?? facingMode) === 'user');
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
  }, [facing, active, attempt]);

  return {
    status,
    aspect,
    mirrored,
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
      if (!frame?.videoWidth) throw new Error('The camera is not ready yet. Try again.');
      return jpegOf(draw(frame, frame.videoWidth, frame.videoHeight), 0.95);
    },
    retry: () => setAttempt(attempt + 1),
  };
}
