/** `options` is a list of `[value, label]` pairs. */
export default function SelectRow({ label, options, value, onChange }) {
  return (
    <label className="row">
      <span>{label}</span>
      <select
        value={value}
        onChange={event => onChange(options[event.target.selectedIndex][0])}>
        {options.map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
