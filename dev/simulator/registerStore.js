/** Raw values by register number, with the copy that survives a power cycle. */
export function createRegisterStore(initialValues) {
  let values = { ...initialValues };
  let savedValues = { ...initialValues };

  return {
    has: register => register in values,
    get: register => values[register],
    getAll: () => ({ ...values }),
    getAllSaved: () => ({ ...savedValues }),
    setVolatile(register, rawValue) {
      values[register] = rawValue;
    },
    setPersistent(register, rawValue) {
      values[register] = rawValue;
      savedValues[register] = rawValue;
    },
    saveAll() {
      savedValues = { ...values };
    },
    restoreSaved() {
      values = { ...savedValues };
    },
  };
}
