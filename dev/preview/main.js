const MIN_FRAMED_WIDTH_PX = 700;

const query = new URLSearchParams(window.location.search);
const rootElement = document.getElementById('root');

// The panel page loads this same document in an iframe, with ?frame=none.
if (query.get('frame') === 'none' || window.innerWidth < MIN_FRAMED_WIDTH_PX) {
  // ?storage=memory serves data sets that exceed the localStorage quota.
  const isPersistent = query.get('storage') !== 'memory';
  import('./app/startApp').then(({ startApp }) =>
    startApp(rootElement, { isPersistent }),
  );
} else {
  import('./panel/startPanel').then(({ startPanel }) =>
    startPanel(rootElement),
  );
}
