import { useState } from 'react';

export function DataControls({ simulation }) {
  const [loadError, setLoadError] = useState(null);

  function loadSampleProfiles() {
    setLoadError(null);
    simulation.loadSampleProfiles().catch(setLoadError);
  }

  return (
    <section aria-label="App data">
      <div className="controls">
        <button className="primary" onClick={loadSampleProfiles}>
          Load sample profiles
        </button>
        <button onClick={simulation.restartApp}>Restart app</button>
        <button onClick={simulation.resetData}>Reset data</button>
      </div>
      {loadError && (
        <p role="alert">The samples were not loaded: {loadError.message}</p>
      )}
    </section>
  );
}
