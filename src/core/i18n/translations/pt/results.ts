import { counted } from '../../counted';
import type { Dictionary } from '../en';

const n = counted.pt;

export const results: Dictionary['results'] = {
  emptyTitle: 'Ainda sem resultados',
  emptyText: {
    plots: 'Adicione uma parcela em Unidades e meça suas árvores.',
    census: 'Adicione a primeira árvore em Unidades.',
  },
  scope: 'Resultados de',
  wholeProject: 'Todo o projeto',
  totalVolume: {
    total: 'Volume total',
    merchantable: 'Volume comercial do fuste',
  },
  totalCo2e: 'CO₂e total',
  withheld: 'Retido até toda árvore ter altura',
  noErrorYet: 'Sem ± até haver duas parcelas por estrato',
  fullCount: '± 0, contagem total',
  targetMet: (error, target) => `Meta atingida: o erro de ${error} não passa de ${target}.`,
  targetMissed: (error, target) => `Meta não atingida: o erro de ${error} passa de ${target}.`,
  figures: 'Valores',
  figure: 'Variável',
  figuresFor: (area) => `Valores para ${area}`,
  errorNote: (confidence) =>
    `± é o erro amostral com ${confidence} de confiança; não inclui erros de medição nem de coeficientes.`,
  censusNote: 'Uma contagem total não tem erro amostral.',
  biomassNote: 'A biomassa é seca e acima do solo.',
  fromBole: 'O volume e a biomassa vêm do fuste comercial.',
  stand: 'O povoamento',
  quadraticMeanDbh: 'Diâmetro médio quadrático',
  meanHeight: {
    total: 'Altura média',
    merchantable: 'Altura comercial média',
  },
  estimatedHeights: (count) => `Inclui ${n(count, 'altura estimada', 'alturas estimadas')}`,
  liveStems: 'Fustes vivos medidos',
  andDead: (count) => `E ${n(count, 'morto', 'mortos')}`,
  plotsMeasured: 'Parcelas medidas',
  intensity: (share) => `${share} da área`,
  basis: 'Mostrar as tabelas',
  byUnit: {
    plots: 'Por estrato',
    census: 'Por unidade de corte',
  },
  byPlot: 'Por parcela',
  byDiameter: 'Por classe de diâmetro',
  bySpecies: 'Por espécie',
  byQuality: 'Por qualidade',
  diameterChart: 'Gráfico de árvores por classe de diâmetro',
  classWidth: 'Amplitude da classe de diâmetro',
  needsAnotherPlot: (names) => `Para calcular o erro falta outra parcela em: ${names}.`,
  covers: (covered, whole) => `Estes resultados cobrem ${covered} de um total de ${whole}.`,
  leftOut: (names) => `Fora dos resultados, ainda sem medições: ${names}.`,
  plannedLeftOut: (count) =>
    `${n(count, 'parcela planejada fica', 'parcelas planejadas ficam')} de fora. Uma parcela vazia só conta se for marcada “Não há árvores aqui”.`,
  attentionTitle: 'Árvores a concluir',
  attention: {
    draft: (count) => `${n(count, 'rascunho ainda não tem', 'rascunhos ainda não têm')} diâmetro.`,
    halfTyped: (count) => `${n(count, 'árvore tem', 'árvores têm')} texto incompleto.`,
    needsHeight: (count) => `${n(count, 'árvore precisa', 'árvores precisam')} de altura.`,
  },
  remedy: {
    draft: 'Um rascunho não entra em nenhuma contagem ou valor. Conclua-o ou exclua-o.',
    halfTyped: 'Os resultados usam o valor salvo até o texto ser aceito.',
    needsHeight:
      'Meça estas, ou outras suficientes para uma curva de alturas: pelo menos 10, crescentes com o diâmetro.',
  },
  allFinishedTitle: 'Todas as árvores estão concluídas',
  allFinishedText: 'Não há rascunhos, valores incompletos nem alturas faltando.',
};
