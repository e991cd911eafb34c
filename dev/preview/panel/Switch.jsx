export function Switch({ label, isLabelHidden, isInitiallyOn, onChange }) {
  return (
    <label className="switch">
      <input
        type="checkbox"
        role="switch"
        aria-label={label}
        defaultChecked={isInitiallyOn}
        onChange={event => onChange(event.target.checked)}
      />
      {!isLabelHidden && label}
    </label>
  );
}
