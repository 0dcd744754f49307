import { counted } from '../../counted';
import type { Dictionary } from '../en';

const n = counted.es;

export const preSampling: Dictionary['preSampling'] = {
  tooFew: 'Añada al menos 2 parcelas piloto',
  allZero: 'Todos los volúmenes piloto son cero. Añada una parcela piloto con árboles.',
  required: 'Parcelas necesarias',
  goal: (error, confidence) => `Para ± ${error} al ${confidence} de confianza`,
  changeTarget: 'Cambiar el error admisible',
  enough: 'Cada estrato ya tiene sus parcelas.',
  stillNeeded: (count) => `${n(count, 'parcela', 'parcelas')} por medir.`,
  meanOf: (count) => `Media de ${n(count, 'piloto', 'pilotos')}`,
  sd: 'Desviación estándar',
  cv: 'CV',
  currentError: 'Error actual',
  byStratum: 'Parcelas por estrato',
  byStratumNote:
    'Repartidas por superficie, con al menos 2 cada uno. Los valores escritos no cuentan como parcelas medidas.',
  share: 'Cuota',
  measured: 'Medidas',
  toGo: 'Faltan',
  alternatives: 'Con otros errores',
  typedValues: 'Pilotos medidas aparte',
  pilotVolume: 'Volumen piloto',
  deleteMessage: 'El tamaño de la muestra se calculará sin este valor.',
  deleted: 'Volumen piloto eliminado',
  projectPlots: 'Pilotos entre las parcelas del proyecto',
  noPlots: 'Las parcelas aparecen aquí, para marcarlas como piloto, una vez medidas.',
};
