import { RESULT_CODES, STATUS_CODES } from '../fakes/fakeRadio';
import Card from './Card';
import SelectRow from './SelectRow';

const RESULT_MODE_OPTIONS = [
  ['delivered', 'Delivered'],
  ['sent', 'Sent, no report'],
  ['not_delivered', 'Sent, not delivered'],
  ['last_part_failed', 'Last part fails'],
  ['no_service', 'No service'],
  ['radio_off', 'Radio off'],
  ['send_limit', 'Send limit reached'],
  ['radio_error', 'Radio error'],
  ['manual', 'Let me decide'],
  ['none', 'No result'],
];

const MANUAL_RESULTS = [
  { label: 'Sent', controlName: 'reportSent' },
  {
    label: 'Failed',
    controlName: 'reportSent',
    fields: { resultCode: RESULT_CODES.genericFailure },
  },
  { label: 'Delivered', controlName: 'reportDelivery' },
  {
    label: 'Not delivered',
    controlName: 'reportDelivery',
    fields: { statusCode: STATUS_CODES.failed },
  },
];

function RadioCall({ device, radioCall }) {
  const { address, body, simSlot, segmentCount, resultMode } = radioCall;
  return (
    <li>
      <p className="hint">
        SIM {simSlot} to {address}
        {segmentCount > 1 && ` · ${segmentCount} parts`}
      </p>
      <p dir="auto">{body}</p>
      {resultMode === 'manual' && (
        <div className="chips">
          {MANUAL_RESULTS.map(({ label, controlName, fields }) => (
            <button
              key={label}
              onClick={() =>
                device.callFake('sms', controlName, radioCall, fields)
              }>
              {label}
            </button>
          ))}
        </div>
      )}
    </li>
  );
}

export default function RadioCard({ device }) {
  const { radioCalls, resultMode } = device.state.sms;
  return (
    <Card title="Sent by the radio">
      <SelectRow
        label="Result of each reply"
        options={RESULT_MODE_OPTIONS}
        value={resultMode}
        onChange={value => device.callFake('sms', 'setResultMode', value)}
      />
      {radioCalls.length === 0 && (
        <p className="hint">Replies from the linked device appear here.</p>
      )}
      <ul>
        {radioCalls
          .map((radioCall, index) => (
            <RadioCall key={index} device={device} radioCall={radioCall} />
          ))
          .reverse()}
      </ul>
    </Card>
  );
}
