export function openCamera() {
  return navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', width: { ideal: 1280 } },
  });
}

export function closeCamera(stream) {
  stream.getTracks().forEach(track => track.stop());
}
