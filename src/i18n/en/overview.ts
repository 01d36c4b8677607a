export const overview = {
  title: 'Whole table',
  zoomOut: 'Zoom out',
  zoomIn: 'Zoom in',
};
