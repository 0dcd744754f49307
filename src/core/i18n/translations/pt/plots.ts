import { counted } from '../../counted';
import type { Dictionary } from '../en';

const n = counted.pt;

export const plots: Dictionary['plots'] = {
  code: 'Código da parcela',
  addTree: 'Adicionar árvore',
  pilotPlot: 'Parcela piloto',
  noTreesHere: 'Não há árvores aqui',
  reach: {
    circular: (length) => `Raio ${length}`,
    square: (length) => `Lado ${length}`,
  },
  slopeReach: {
    circular: (slope, length) => `Com ${slope} de declividade, meça um raio de ${length}.`,
    square: (slope, length) => `Com ${slope} de declividade, meça ${length} morro acima.`,
  },
  slopeHint: 'Opcional. Mostra o que medir no terreno e não muda nenhum resultado.',
  findTree: 'Buscar árvore pelo número',
  noSuchTree: 'Nenhuma árvore aqui tem esse número.',
  withoutTrees: {
    planned:
      'Esta parcela está só planejada e não conta até você adicionar uma árvore ou marcar “Não há árvores aqui”.',
    empty: 'Esta parcela conta como zero nos resultados.',
    census: 'Esta unidade fica fora dos resultados até ter uma árvore.',
  },
  delete: 'Excluir parcela',
  deleted: 'Parcela excluída',
  deleteMessage: (count) =>
    `Isto exclui ${n(count, 'árvore', 'árvores')}, com os pontos de afilamento, toras e fotos da parcela.`,
};
