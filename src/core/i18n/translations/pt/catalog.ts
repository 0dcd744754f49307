import type { Dictionary } from '../en';

export const catalog: Dictionary['catalog'] = {
  published: 'publicado',
  derived: 'derivado',
  unavailable: 'Não foi possível carregar o catálogo do aplicativo.',
  deletionBlocked:
    'Não é possível excluir esta espécie enquanto houver árvores com ela. Primeiro substitua-a em:',
  densityHint: (unit, meant) => `Parece estar em ${unit}. Se for o caso, digite ${meant}.`,
  taperIncomplete: 'Informe B1, B2 e B3, ou nenhum dos três.',
  taperNotAStem:
    'B1, B2 e B3 não descrevem um fuste. Confira a ordem e os sinais: B1 fica perto de 1 e B2 é negativo.',
};
