import { useState } from 'react';
import {
  createSampleMessages,
  SAMPLE_CONTACTS,
  SAMPLE_MESSAGES,
} from '../sampleData';
import Card from './Card';
import SegmentedControl from './SegmentedControl';

const BULK_MESSAGE_COUNT = 200;

const SIM_OPTIONS = [
  [1, 'SIM 1'],
  [2, 'SIM 2'],
];

function describeCapture(capturedCount) {
  if (capturedCount === 0) {
    return 'Not shared: the phone has no linked device, is paused or may not receive SMS.';
  }
  return `The SIM phone received ${capturedCount === 1 ? 'the text' : `${capturedCount} texts`}.`;
}

export default function IncomingSmsCard({ device }) {
  const [simSlot, setSimSlot] = useState(1);
  const [resultText, setResultText] = useState(null);

  const simSlots = device.state.sms.sims.map(sim => sim.slotIndex);

  async function receiveMessages(messages) {
    if (messages.some(message => !simSlots.includes(message.simSlot))) {
      setResultText('That SIM is not inserted. Insert it under SIM phone.');
      return;
    }
    try {
      const capturedCount = await device.runCommand(
        'receiveMessages',
        messages,
      );
      setResultText(describeCapture(capturedCount));
    } catch (error) {
      setResultText(error.message);
    }
  }

  function handleSubmit(event) {
    event.preventDefault();
    const { address, body } = event.target.elements;
    receiveMessages([{ address: address.value, body: body.value, simSlot }]);
  }

  function receiveBulkMessages() {
    receiveMessages(createSampleMessages(BULK_MESSAGE_COUNT, simSlots));
  }

  return (
    <Card title="Text the SIM phone">
      <form onSubmit={handleSubmit}>
        <label className="field">
          From
          <input
            name="address"
            list="sample-contacts"
            defaultValue={SAMPLE_CONTACTS[0].address}
          />
        </label>
        <datalist id="sample-contacts">
          {SAMPLE_CONTACTS.map(({ name, address }) => (
            <option key={address} value={address} label={name} />
          ))}
        </datalist>
        <label className="field">
          Text
          <textarea
            name="body"
            dir="auto"
            rows={2}
            defaultValue="Your code is 482913"
          />
        </label>
        <div className="row">
          <SegmentedControl
            label="Receiving SIM"
            options={SIM_OPTIONS}
            value={simSlot}
            onChange={setSimSlot}
          />
          <button className="filled">Send SMS</button>
        </div>
      </form>
      <h4>Or send a sample</h4>
      <div className="chips">
        {SAMPLE_MESSAGES.map(({ label, address, body }) => (
          <button
            key={label}
            title={body}
            onClick={() => receiveMessages([{ address, body, simSlot }])}>
            {label}
          </button>
        ))}
        <button onClick={receiveBulkMessages}>
          {BULK_MESSAGE_COUNT} mixed texts
        </button>
      </div>
      <p className="hint" role="status">
        {resultText}
      </p>
    </Card>
  );
}
