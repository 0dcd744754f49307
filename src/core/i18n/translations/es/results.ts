import { counted } from '../../counted';
import type { Dictionary } from '../en';

const n = counted.es;

export const results: Dictionary['results'] = {
  emptyTitle: 'Aún no hay resultados',
  emptyText: {
    plots: 'Añada una parcela en Unidades y mida sus árboles.',
    census: 'Añada el primer árbol en Unidades.',
  },
  scope: 'Resultados de',
  wholeProject: 'Todo el proyecto',
  totalVolume: {
    total: 'Volumen total',
    merchantable: 'Volumen comercial del fuste',
  },
  totalCo2e: 'CO₂e total',
  withheld: 'Pendiente hasta que todo árbol tenga altura',
  noErrorYet: 'Sin ± hasta tener dos parcelas por estrato',
  fullCount: '± 0, conteo total',
  targetMet: (error, target) => `Objetivo cumplido: el error de ${error} no supera el ${target}.`,
  targetMissed: (error, target) =>
    `Objetivo no cumplido: el error de ${error} supera el ${target}.`,
  figures: 'Cifras',
  figure: 'Variable',
  figuresFor: (area) => `Cifras para ${area}`,
  errorNote: (confidence) =>
    `± es el error de muestreo al ${confidence} de confianza; no incluye errores de medición ni de coeficientes.`,
  censusNote: 'Un conteo total no tiene error de muestreo.',
  biomassNote: 'La biomasa es seca y aérea.',
  fromBole: 'El volumen y la biomasa provienen del fuste comercial.',
  stand: 'El rodal',
  quadraticMeanDbh: 'Diámetro medio cuadrático',
  meanHeight: {
    total: 'Altura media',
    merchantable: 'Altura comercial media',
  },
  estimatedHeights: (count) => `Incluye ${n(count, 'altura estimada', 'alturas estimadas')}`,
  liveStems: 'Fustes vivos medidos',
  andDead: (count) => `Y ${n(count, 'muerto', 'muertos')}`,
  plotsMeasured: 'Parcelas medidas',
  intensity: (share) => `${share} de la superficie`,
  basis: 'Mostrar las tablas',
  byUnit: {
    plots: 'Por estrato',
    census: 'Por unidad de corta',
  },
  byPlot: 'Por parcela',
  byDiameter: 'Por clase diamétrica',
  bySpecies: 'Por especie',
  byQuality: 'Por calidad',
  diameterChart: 'Gráfico de árboles por clase diamétrica',
  classWidth: 'Amplitud de clase diamétrica',
  needsAnotherPlot: (names) => `Para calcular el error falta otra parcela en: ${names}.`,
  covers: (covered, whole) => `Estos resultados cubren ${covered} de un total de ${whole}.`,
  leftOut: (names) => `Fuera de los resultados, aún sin mediciones: ${names}.`,
  plannedLeftOut: (count) =>
    `${n(count, 'parcela planificada queda', 'parcelas planificadas quedan')} fuera. Una parcela vacía solo cuenta si se marca «Aquí no hay árboles».`,
  attentionTitle: 'Árboles por completar',
  attention: {
    draft: (count) => `${n(count, 'borrador aún no tiene', 'borradores aún no tienen')} diámetro.`,
    halfTyped: (count) => `${n(count, 'árbol tiene', 'árboles tienen')} texto a medio escribir.`,
    needsHeight: (count) => `${n(count, 'árbol necesita', 'árboles necesitan')} altura.`,
  },
  remedy: {
    draft: 'Un borrador no entra en ningún conteo ni cifra. Complételo o elimínelo.',
    halfTyped: 'Las cifras usan el valor guardado hasta que se acepte el texto.',
    needsHeight:
      'Mida estos, u otros suficientes para una curva de alturas: al menos 10, crecientes con el diámetro.',
  },
  allFinishedTitle: 'Todos los árboles están completos',
  allFinishedText: 'No hay borradores, valores a medio escribir ni alturas pendientes.',
};
