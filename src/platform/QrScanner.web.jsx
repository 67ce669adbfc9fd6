import { useEffect, useEffectEvent, useRef } from 'react';
import { throwLoadError } from '../runtime/loadError';
import { closeCamera, openCamera } from './camera.web';

const SCAN_INTERVAL_MS = 150;

const VIDEO_STYLE = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

function captureFrame(video, canvas) {
  canvas.width = video.videoWidth;
  canvas.height = video.videoHeight;
  const context = canvas.getContext('2d', { willReadFrequently: true });
  context.drawImage(video, 0, 0);
  return context.getImageData(0, 0, canvas.width, canvas.height);
}

/** Plays the camera in `video` and decodes its frames until `signal` aborts. */
async function scanFrames(video, signal, onScan) {
  const { default: decodeQrCode } = await import('jsqr').catch(throwLoadError);
  const canvas = document.createElement('canvas');
  const stream = await openCamera();
  try {
    signal.throwIfAborted();
    video.srcObject = stream;
    await video.play();
    while (!signal.aborted) {
      if (!stream.active) {
        throw new Error('the camera stream ended');
      }
      const { data, width, height } = captureFrame(video, canvas);
      const qrCode = decodeQrCode(data, width, height, {
        inversionAttempts: 'dontInvert',
      });
      if (qrCode?.data) {
        onScan(qrCode.data);
      }
      await new Promise(resolve => setTimeout(resolve, SCAN_INTERVAL_MS));
    }
  } finally {
    closeCamera(stream);
  }
}

/** @param {import('../types/ServiceTypes').QrScannerProps} props */
export default function QrScanner({ onScan, onError, onLoadError }) {
  const videoRef = useRef(null);
  const handleScan = useEffectEvent(text => onScan(text));
  const handleError = useEffectEvent(error =>
    error.reason === 'load_failed' ? onLoadError() : onError(),
  );

  useEffect(() => {
    const controller = new AbortController();
    scanFrames(videoRef.current, controller.signal, text =>
      handleScan(text),
    ).catch(error => {
      if (!controller.signal.aborted) {
        handleError(error);
      }
    });
    return () => controller.abort();
  }, []);

  return (
    <video ref={videoRef} style={VIDEO_STYLE} muted playsInline aria-hidden />
  );
}
