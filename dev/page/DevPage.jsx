import { useState } from 'react';
import ControlPanel from './ControlPanel';
import DeviceFrame from './DeviceFrame';
import PageHeader from './PageHeader';
import SegmentedControl from './SegmentedControl';
import useDeviceFrame from './useDeviceFrame';
import './layout.css';
import './controls.css';

const RECEIVER_OPTIONS = [
  ['receiver', 'Browser'],
  ['iphone', 'iPhone'],
  ['android', 'Android'],
];

const WIDTH_OPTIONS = [
  [false, 'Narrow'],
  [true, 'Wide'],
];

export default function DevPage() {
  const [receiverId, setReceiverId] = useState('receiver');
  const [isWide, setIsWide] = useState(false);
  const sharer = useDeviceFrame('sharer');
  const receiver = useDeviceFrame(receiverId);

  return (
    <div className="dev-page">
      <PageHeader sharer={sharer} receiver={receiver} />
      <main className="workspace">
        <DeviceFrame device={sharer} title="SIM phone">
          <p className="hint">A simulated Android phone with two SIM slots</p>
        </DeviceFrame>
        <DeviceFrame device={receiver} title="Linked device" isWide={isWide}>
          <SegmentedControl
            label="Kind of linked device"
            options={RECEIVER_OPTIONS}
            value={receiverId}
            onChange={setReceiverId}
          />
          <SegmentedControl
            label="Width"
            options={WIDTH_OPTIONS}
            value={isWide}
            onChange={setIsWide}
          />
        </DeviceFrame>
        <ControlPanel sharer={sharer} receiver={receiver} />
      </main>
    </div>
  );
}
