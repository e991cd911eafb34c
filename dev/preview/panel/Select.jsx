/** `options` are `[value, text]` pairs; the first is selected initially. */
export function Select({ label, isLabelHidden, options, onChange }) {
  function handleChange(event) {
    const [value] = options[event.target.selectedIndex];
    onChange(value);
  }

  return (
    <label className="select">
      {!isLabelHidden && label}
      <select aria-label={label} onChange={handleChange}>
        {options.map(([, text]) => (
          <option key={text}>{text}</option>
        ))}
      </select>
    </label>
  );
}
