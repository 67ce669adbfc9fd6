export default function SwitchRow({ label, isOn, onChange }) {
  return (
    <label className="row">
      <span>{label}</span>
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}
