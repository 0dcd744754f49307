import { counted } from '../../counted';
import type { Dictionary } from '../en';

const n = counted.pt;

export const taper: Dictionary['taper'] = {
  title: 'Afilamento e toras',
  starters: {
    sawlog: 'Serraria',
    pulpwood: 'Celulose',
  },
  points: 'Pontos medidos',
  pointCount: (count) => n(count, 'ponto', 'pontos'),
  pointsNote: 'Com casca, em alturas a partir do solo, em qualquer ordem.',
  diameter: 'Diâmetro',
  ofPoint: (what, number) => `${what} do ponto ${number}`,
  ofNewPoint: (what) => `${what} do novo ponto`,
  addPoint: 'Adicionar ponto',
  pointAt: (height) => `Ponto a ${height}`,
  deletePointMessage: 'O perfil do fuste e as toras serão calculados sem ele.',
  pointDeleted: 'Ponto excluído',
  repeatedHeight: (height) => `Já existe um ponto a ${height}.`,
  aboveTree: (height) => `Passa da altura da árvore, ${height}.`,
  profile: 'Perfil do fuste',
  profiles: {
    measured: 'Dos pontos medidos',
    species: 'Do modelo de afilamento da espécie',
    formFactor: 'Do fator de forma',
    bole: 'Do fator de forma do fuste comercial',
  },
  chart: 'Gráfico do fuste, seus pontos medidos e suas toras',
  profileVolume: 'Volume do perfil',
  treeVolume: 'Volume da árvore',
  treeVolumeNote: 'Pelo fator de forma, como em Resultados',
  needsSize: 'O perfil e as toras precisam do diâmetro e da altura da árvore.',
  estimatedHeight: (height) => `Sua altura de ${height} é estimada.`,
  logs: 'Toras',
  waste: 'Resíduo',
  logDetail: (length, smallEnd) => `${length} de comprimento, ponta fina ${smallEnd}`,
  wasteDetail: (height) => `O fuste acima de ${height}`,
  logsNote: (stump) =>
    `Traçado a partir de um toco de ${stump} na ordem dos produtos, com volumes por Smalian.`,
  product: 'Produto',
  products: 'Produtos',
  productCount: (count) => n(count, 'produto', 'produtos'),
  byProduct: 'Volume por produto',
  byProductNote:
    'As toras seguem o perfil de cada fuste e deixam o toco, então podem não somar o volume pelo fator de forma.',
  cuttingOrder: 'Ordem de traçamento',
  cuttingOrderNote:
    'Cada fuste é traçado no primeiro produto enquanto couber, depois no seguinte. Novos projetos copiam esta lista.',
  productDetail: (smallEnd, lengths) => `Ponta fina a partir de ${smallEnd} · ${lengths}`,
  noProductsTitle: 'Nenhum produto',
  noProductsText: 'Adicione as toras que seus compradores aceitam para ver o volume por produto.',
  addProduct: 'Adicionar produto',
  deleteProduct: 'Excluir produto',
  deleteProductMessage:
    'Novos projetos não o terão. Os existentes o mantêm, a menos que você escolha o contrário.',
  productDeleted: 'Produto excluído',
  moveUp: (name) => `Traçar ${name} antes`,
  moveDown: (name) => `Traçar ${name} depois`,
  minSmallEnd: 'Diâmetro mínimo da ponta fina',
  length: (number) => `Comprimento de tora ${number}`,
  addLength: 'Adicionar outro comprimento',
  lengthHint: 'Opcional. O maior comprimento que couber é cortado primeiro.',
  differ: 'Este projeto mantém seus produtos, diferentes dos de Ajustes.',
  takeNew: 'Usar os de Ajustes',
  takeNewMessage: 'As toras e os volumes por produto do projeto vão mudar.',
};
