import { counted } from '../../counted';
import type { Dictionary } from '../en';

const n = counted.pt;

export const report: Dictionary['report'] = {
  title: 'Relatório de inventário florestal',
  contents: 'Sumário',
  madeWith: 'Calculado com o Stemtally',
  details: {
    client: 'Cliente',
    location: 'Local',
    author: 'Autor',
    organisation: 'Organização',
    remarks: 'Observações',
  },
  sections: {
    units: 'Resultados por unidade',
    sampling: 'Estatísticas da amostragem',
    species: 'Composição de espécies',
    stand: 'Tabela do povoamento',
    products: 'Produtos',
    carbon: 'Biomassa e carbono',
    map: 'Mapa',
    checks: 'Verificação dos dados',
    methods: 'Métodos',
    signatures: 'Assinaturas',
    plots: 'Lista de parcelas',
    photos: 'Fotos',
    trees: 'Lista de árvores',
  },
  tableNumber: (number) => `Tabela ${number}`,
  figureNumber: (number) => `Figura ${number}`,
  survey: 'O levantamento',
  projectArea: 'Área do projeto',
  coveredArea: 'Área coberta',
  intensity: 'Intensidade amostral',
  firstPlot: 'Primeira parcela registrada',
  lastPlot: 'Última parcela registrada',
  caveats: 'Pontos de atenção',
  nothingMeasured: 'Nada foi medido ainda, por isso não há resultados.',
  noLiveTrees: 'Nenhuma árvore viva foi encontrada.',
  onlyUnits: (count, all, names) => `Abrange ${count} das ${all} unidades do projeto: ${names}.`,
  withheldIn: (names) => `Volume, biomassa e carbono ficam retidos para o total e para: ${names}.`,
  estimatedShare: (count, all) => `Alturas estimadas pelo diâmetro: ${count} de ${all}.`,
  draftsLeftOut: 'Os rascunhos não entram em nenhuma contagem ou valor.',
  shortTons: '“ton” é a tonelada curta, de 2.000 lb.',
  abbreviations:
    'DP: desvio padrão entre parcelas. CV: coeficiente de variação. EP: erro padrão. gl: graus de liberdade.',
  withheld: 'Um traço indica um valor retido até toda árvore ter altura.',
  legend: {
    measured: 'Parcela medida',
    empty: 'Parcela sem árvores',
    planned: 'Parcela planejada',
  },
  positionOf: {
    plot: 'posição da parcela',
    tree: 'posição da árvore',
    point: 'posição do ponto',
  },
  source: 'Fonte',
  otherSpecies: 'Outras espécies',
  everyOne: 'Todas',
  captions: {
    unitMeans: 'Estoque de cada unidade',
    unitTotals: 'Totais de cada unidade',
    unitChart: 'Volume médio de cada unidade',
    unitChartLimits: (confidence) =>
      `Volume médio de cada unidade, com seus limites de confiança de ${confidence}`,
    statistics: (unit) => `Estatísticas do volume, em ${unit}`,
    limits: (confidence) => `Totais com seus limites de confiança de ${confidence}`,
    speciesChart: 'Volume por espécie',
    species: 'Espécies por valor de importância, de um total de 300',
    diameterChart: 'Distribuição diamétrica',
    classes: 'Árvores vivas por classe de diâmetro',
    matrix: (figure) => `${figure} por classe de diâmetro e espécie`,
    heightChart: 'Altura medida em função do diâmetro',
    heightCurve: 'Altura medida em função do diâmetro, com a curva de todo o projeto',
    unitProducts: 'Volume por unidade e produto',
    carbonUnits: 'Biomassa, carbono e CO₂e por unidade',
    carbon: 'Estoque acima do solo nas árvores vivas',
    map: 'Posições em graus, WGS 84',
    coefficients: 'Coeficientes de cada espécie e suas fontes',
    curves: 'Curvas de altura utilizadas',
  },
  classNote: 'Cada classe inclui o limite inferior e não o superior.',
  planOfWhole: 'O tamanho da amostra é o de todo o projeto.',
  noPlan:
    'O tamanho da amostra não foi calculado: exige pelo menos 2 parcelas piloto, com algum volume.',
  unmapped: (count) => `${n(count, 'parcela não tem', 'parcelas não têm')} coordenadas.`,
  photosShown: (shown, all) => `Fotos exibidas: ${shown} de ${all}.`,
  listTooLong: (count) =>
    `Com ${n(count, 'linha', 'linhas')}, esta lista é longa demais para imprimir. Está disponível como planilha.`,
  preparedBy: 'Elaborado por',
  receivedBy: 'Recebido por',
  placeAndDate: 'Local e data',
  methods: {
    design: 'Delineamento e medição',
    designs: {
      plots:
        'As árvores foram medidas em parcelas de área fixa, cada uma expandida pela sua área horizontal p. Uma parcela sem árvores conta como zero; uma apenas planejada fica de fora.',
      census:
        'As árvores foram contadas integralmente em cada unidade de corte. Os totais são somas, e as médias, totais divididos pela área. Uma unidade de corte não iniciada fica de fora.',
    },
    stems:
      'Cada fuste bifurcado abaixo da altura do peito conta como uma árvore. As mortas são contadas à parte; os demais valores são de árvores vivas.',
    girth: 'Os fustes foram medidos pela circunferência.',
    volume: 'Área basal e volume',
    volumes: {
      total:
        'O volume com casca v de um fuste resulta da área basal g, da altura total H e do fator de forma f.',
      merchantable:
        'O volume com casca v de um fuste resulta da área basal g, da altura comercial H e do fator de forma f.',
    },
    fixedForm: (value) => `O fator de forma é ${value} para todas as espécies.`,
    speciesForm: (value) =>
      `O fator de forma é o da espécie, quando há, e ${value} nos demais casos.`,
    curves: (least) =>
      `Uma altura não medida vem de uma curva c, ajustada por mínimos quadrados às alturas medidas de árvores vivas. Cada árvore usa a curva do primeiro destes grupos com pelo menos ${least} alturas e b > 0: sua espécie na sua unidade, sua espécie, sua unidade, todo o projeto.`,
    plotRatio:
      'Em uma parcela com pelo menos 3 alturas medidas, essas árvores ajustam a curva por r, limitado entre a metade e o dobro. Nas demais, r é 1.',
    heightBounds: (least, most) =>
      `A curva dá pelo menos ${least}. Uma estimativa não passa de ${most} nem fica abaixo da altura comercial ou do ponto de afilamento mais alto da árvore. Uma altura medida nunca é substituída.`,
    carbon:
      'A biomassa seca acima do solo B resulta do volume, da densidade básica ρ e do fator de expansão de biomassa. O carbono C é uma fração fixa dela. Raízes, madeira morta, serapilheira e solo não estão incluídos.',
    estimates: 'Médias e erro amostral',
    unitMean:
      'A média m de um estrato é a de suas n parcelas, cujo desvio padrão é s. Seu erro padrão, e, é corrigido pela fração amostrada da sua área A.',
    stratified:
      'Os L estratos são ponderados pela sua fração W da área coberta. Os totais são as médias vezes a área.',
    sampleSize:
      'O número de parcelas necessário é o menor n que cumpre esta condição, com t a n − 1 graus de liberdade. E é o erro admissível e N, o número de parcelas que cobririam a área.',
    importance: {
      plots:
        'Soma das porcentagens de uma espécie nas árvores (densidade), na área basal (dominância) e nas ocorrências em parcelas (frequência).',
      census:
        'Soma das porcentagens de uma espécie nas árvores (densidade), na área basal (dominância) e nas ocorrências em unidades de corte (frequência).',
    },
    profiles: {
      total:
        'O diâmetro d na altura h é interpolado entre os pontos medidos do fuste. Sem eles, segue o modelo de afilamento da espécie (Kozak, Munro e Smith 1969) ou, na falta dele, uma curva cujo expoente k dá ao fuste seu fator de forma.',
      merchantable:
        'O diâmetro d na altura h é interpolado entre os pontos medidos do fuste. Sem eles, decorre do fator de forma.',
    },
    bucking: (stump) =>
      `De um toco de ${stump} até a altura comercial, ou então até a ponta, corta-se cada produto em ordem enquanto couber, primeiro o maior comprimento. O resto é resíduo. Uma tora de comprimento ℓ tem o volume de Smalian.`,
    references: 'Referências',
  },
};
