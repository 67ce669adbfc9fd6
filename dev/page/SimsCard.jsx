import Card from './Card';

function SimRow({ device, slotIndex }) {
  const sim = device.state.sms.sims.find(item => item.slotIndex === slotIndex);
  const controls = sim
    ? { Swap: 'swapSim', Remove: 'removeSim' }
    : { Insert: 'insertSim' };
  return (
    <div className="row" role="group" aria-label={`SIM ${slotIndex}`}>
      <span>
        SIM {slotIndex}{' '}
        <span className="hint">
          {sim ? `${sim.carrierLabel}, id ${sim.subscriptionId}` : 'Empty'}
        </span>
      </span>
      {Object.entries(controls).map(([label, controlName]) => (
        <button
          key={label}
          className="plain"
          onClick={() => device.callFake('sms', controlName, slotIndex)}>
          {label}
        </button>
      ))}
    </div>
  );
}

export default function SimsCard({ device }) {
  return (
    <Card title="SIMs">
      <SimRow device={device} slotIndex={1} />
      <SimRow device={device} slotIndex={2} />
    </Card>
  );
}
