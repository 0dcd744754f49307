import { counted } from '../../counted';
import type { Dictionary } from '../en';

const n = counted.es;

export const plots: Dictionary['plots'] = {
  code: 'Código de la parcela',
  addTree: 'Añadir árbol',
  pilotPlot: 'Parcela piloto',
  noTreesHere: 'Aquí no hay árboles',
  reach: {
    circular: (length) => `Radio ${length}`,
    square: (length) => `Lado ${length}`,
  },
  slopeReach: {
    circular: (slope, length) => `Con ${slope} de pendiente, mida un radio de ${length}.`,
    square: (slope, length) => `Con ${slope} de pendiente, mida ${length} ladera arriba.`,
  },
  slopeHint: 'Opcional. Indica qué medir sobre el terreno y no cambia ningún resultado.',
  findTree: 'Buscar un árbol por número',
  noSuchTree: 'Aquí no hay ningún árbol con ese número.',
  withoutTrees: {
    planned:
      'Esta parcela solo está planificada y no cuenta hasta que añada un árbol o marque «Aquí no hay árboles».',
    empty: 'Esta parcela cuenta como cero en los resultados.',
    census: 'Esta unidad queda fuera de los resultados hasta que tenga un árbol.',
  },
  delete: 'Eliminar parcela',
  deleted: 'Parcela eliminada',
  deleteMessage: (count) =>
    `Esto elimina ${n(count, 'árbol', 'árboles')}, con los puntos de ahusamiento, trozas y fotos de la parcela.`,
};
