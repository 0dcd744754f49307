import { counted } from '../../counted';
import type { Dictionary } from '../en';

const n = counted.pt;

export const projects: Dictionary['projects'] = {
  title: 'Projetos',
  emptyTitle: 'Nenhum inventário ainda',
  emptyText: 'Crie um projeto e comece a medir, com ou sem sinal.',
  create: 'Criar projeto',
  newTitle: 'Novo projeto',
  edit: 'Editar projeto',
  delete: 'Excluir projeto',
  deleted: 'Projeto excluído',
  deleteMessage: (count) =>
    `Isto exclui ${n(count, 'árvore', 'árvores')} deste aparelho, com as parcelas e fotos do projeto. Não é possível desfazer.`,
  import: 'Importar',
  importProject: 'Abrir um arquivo de projeto',
  importTrees: 'Importar uma lista de árvores',
  actionsFor: (name) => `Mais opções de ${name}`,
  edited: (when) => `Editado em ${when}`,
  totalArea: 'Área total',
  methodHints: {
    plots: 'Meça parcelas e estime toda a área, com erro amostral.',
    census: 'Meça todas as árvores, por unidade de corte.',
  },
  newPlotsOnly: 'Para novas parcelas. As existentes mantêm sua forma e tamanho.',
  targetErrorHint: 'O ± do volume que o inventário deve atingir.',
  stemMeasureHint: 'O que sua fita marca à altura do peito.',
  heightKindHints: {
    total: 'Até o ápice. A altura comercial pode ser incluída em qualquer árvore.',
    merchantable:
      'Até o fim do fuste aproveitável. O fator de forma do projeto vale para todas as espécies.',
  },
  sizesKept:
    'As árvores já registradas mantêm seu tamanho. Se circunferências foram digitadas como diâmetros, ou o contrário, corrija essas árvores.',
  heightsReread: 'As alturas já registradas serão lidas como deste tipo, o que muda os volumes.',
  fixedFormFactor: 'Usar este fator de forma em todas as espécies',
  fixedFormFactorHint: 'Para licenças que fixam um único fator. Senão, vale primeiro o da espécie.',
  tabs: {
    units: 'Unidades',
    preSampling: 'Pré-amostragem',
    results: 'Resultados',
    export: 'Exportar',
  },
  firstUnit: {
    stratum: 'Talhão 1',
    cuttingUnit: 'Unidade 1',
  },
  addUnit: {
    stratum: 'Adicionar talhão ou estrato',
    cuttingUnit: 'Adicionar unidade de corte',
  },
  deleteUnit: {
    stratum: 'Excluir estrato',
    cuttingUnit: 'Excluir unidade de corte',
  },
  unitDeleted: {
    stratum: 'Estrato excluído',
    cuttingUnit: 'Unidade de corte excluída',
  },
  deleteUnitMessage: {
    stratum: (count) =>
      `Isto exclui suas parcelas e ${n(count, 'árvore', 'árvores')}, com seus pontos de afilamento e fotos.`,
    cuttingUnit: (count) =>
      `Isto exclui ${n(count, 'árvore', 'árvores')}, com seus pontos de afilamento e fotos.`,
  },
  whichUnit: {
    stratum: 'Em qual estrato?',
    cuttingUnit: 'Em qual unidade de corte?',
  },
  areaTakenFrom: (name, left) => `Até ${left}. ${name} cobre o restante.`,
  areaLeftOpen: (left) =>
    `Deixe em branco para cobrir o que sobrar das outras unidades, agora ${left}.`,
  unassigned: (area) => `Sem unidade e, por isso, fora dos resultados: ${area}.`,
  addPlot: 'Adicionar parcela',
  noPlotsYet: 'Ainda sem parcelas',
  notStarted: 'Não iniciada',
  findPlot: 'Buscar uma parcela',
  noSuchPlot: 'Nenhuma parcela tem esse código.',
  species: 'Espécies do projeto',
  speciesShort: 'Espécies',
  showMap: 'Ver no mapa',
  follow: {
    title: 'Quais projetos devem acompanhar?',
    message:
      'Os projetos marcados recebem os novos valores e seus resultados mudam. Os outros mantêm os seus.',
    apply: 'Atualizar os marcados',
    none: 'Não atualizar nenhum',
  },
  refusals: {
    unitsExceedProject: (units, project) =>
      `As unidades somariam ${units}, mais que o projeto (${project}).`,
    plotsExceedUnit: (name, plots, area) =>
      `As parcelas de ${name} cobririam ${plots}, mais que sua área (${area}).`,
    secondOpenUnit: (name) =>
      `Só uma unidade pode cobrir o restante. Informe aqui uma área, ou dê uma a ${name}.`,
    unitWithoutArea: (name) =>
      `${name} teria parcelas ou árvores, mas nenhuma área. Reduza as outras unidades ou aumente o projeto.`,
    methodFixed: 'O método não pode mudar depois que há parcelas ou árvores.',
    twoHeights:
      'Algumas árvores têm altura comercial além da total, então o projeto não pode passar a só alturas comerciais.',
    lastUnit: 'Um projeto precisa de pelo menos uma unidade.',
    unitNameTaken: (name) => `Já existe outra unidade chamada ${name}.`,
    plotCodeTaken: (code) => `Esse estrato já tem uma parcela ${code}.`,
  },
};
