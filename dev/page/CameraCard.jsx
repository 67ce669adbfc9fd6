import Card from './Card';

export default function CameraCard({ device, linkCode }) {
  return (
    <Card title="Camera">
      <p className="hint">
        Show a code on the SIM phone and open the scanner on the linked device
        first.
      </p>
      <button
        disabled={!linkCode}
        onClick={() => device.callFake('camera', 'scanText', linkCode)}>
        Point the camera at the QR code
      </button>
    </Card>
  );
}
