import { counted } from '../../counted';
import type { Dictionary } from '../en';

const n = counted.pt;

export const preSampling: Dictionary['preSampling'] = {
  tooFew: 'Adicione pelo menos 2 parcelas piloto',
  allZero: 'Todos os volumes piloto são zero. Adicione uma parcela piloto com árvores.',
  required: 'Parcelas necessárias',
  goal: (error, confidence) => `Para ± ${error} com ${confidence} de confiança`,
  changeTarget: 'Alterar o erro admissível',
  enough: 'Cada estrato já tem suas parcelas.',
  stillNeeded: (count) => `${n(count, 'parcela', 'parcelas')} a medir.`,
  meanOf: (count) => `Média de ${n(count, 'piloto', 'pilotos')}`,
  sd: 'Desvio padrão',
  cv: 'CV',
  currentError: 'Erro atual',
  byStratum: 'Parcelas por estrato',
  byStratumNote:
    'Divididas por área, com pelo menos 2 em cada. Valores digitados não contam como parcelas medidas.',
  share: 'Cota',
  measured: 'Medidas',
  toGo: 'Faltam',
  alternatives: 'Com outros erros',
  typedValues: 'Pilotos medidas à parte',
  pilotVolume: 'Volume piloto',
  deleteMessage: 'O tamanho da amostra será calculado sem este valor.',
  deleted: 'Volume piloto excluído',
  projectPlots: 'Pilotos entre as parcelas do projeto',
  noPlots: 'As parcelas aparecem aqui, para marcar como piloto, depois de medidas.',
};
