import { useEffect, useState } from 'react';
import { APP_STARTED_MESSAGE } from '../appStartedMessage';
import { BoardTable } from './BoardTable';
import { DataControls } from './DataControls';
import { PhoneControls } from './PhoneControls';
import { PhoneFrame } from './PhoneFrame';

export function PreviewPage() {
  const [simulation, setSimulation] = useState(null);
  // Each load of the iframe has new adapters, so it resets the controls.
  const [loadCount, setLoadCount] = useState(0);

  useEffect(() => {
    function handleMessage({ data, source }) {
      if (data === APP_STARTED_MESSAGE) {
        setSimulation(source.cellwright);
        setLoadCount(count => count + 1);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  return (
    <main className="preview">
      <PhoneFrame />
      <aside className="panel" aria-label="Simulator controls">
        <header>
          <h1>Cellwright preview</h1>
          <p>
            The app runs against simulated boards. Scan to find them, then cause
            faults here.
          </p>
        </header>
        {simulation && (
          <div className="cards" key={loadCount}>
            <DataControls simulation={simulation} />
            <PhoneControls adapters={simulation.adapters} />
            <BoardTable boards={simulation.boards} />
          </div>
        )}
      </aside>
    </main>
  );
}
