import { CellPanel } from './CellPanel';
import { PackDetails } from './PackDetails';
import { TemperaturePanel } from './TemperaturePanel';

export function ReadingPanels({ status }) {
  return (
    <>
      <TemperaturePanel temperaturesC={status.temperaturesC} />
      <CellPanel status={status} />
      <PackDetails status={status} />
    </>
  );
}
