/** Colors of the parts in the set-up drawings, which are the same in both themes. */
export const drawingColors = {
  board: '#222B3A',
  boardEdge: '#566178',
  chip: '#0C1018',
  metal: '#CDD2DB',
  metalShade: '#8F97A6',
  pin: '#F2C14E',
  silkscreen: '#FFFFFF',
  wires: ['#F2B705', '#E03131', '#7A8190'],
} as const;
