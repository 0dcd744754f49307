import { counted } from '../../counted';
import type { Dictionary } from '../en';

const n = counted.pt;

export const importing: Dictionary['importing'] = {
  speciesTitle: 'Lista de espécies',
  treesIntroTitle: 'Traga suas planilhas de campo',
  treesIntro:
    'Escolha uma planilha do Excel (.xlsx) ou um arquivo CSV com uma linha por árvore. Você confere as colunas e os totais antes de salvar.',
  speciesIntroTitle: 'Suas espécies em uma planilha',
  speciesIntro:
    'Importe uma planilha do Excel (.xlsx) ou um arquivo CSV com uma linha por espécie. Basta o nome; os valores que faltarem vêm do catálogo.',
  chooseFile: 'Escolher arquivo',
  reading: 'Lendo o arquivo…',
  saving: 'Salvando…',
  writing: 'Gerando a planilha…',
  columnsTitle: 'Confira as colunas',
  previewTitle: 'Prévia',
  detailsTitle: 'O que falta no arquivo',
  toPreview: 'Ver a prévia',
  next: 'Continuar',
  importTrees: (count) => `Importar ${n(count, 'árvore', 'árvores')}`,
  treesImported: (count) => n(count, 'árvore importada', 'árvores importadas'),
  importSpecies: (count) => `Importar ${n(count, 'espécie', 'espécies')}`,
  speciesImported: (count) => n(count, 'espécie importada', 'espécies importadas'),
  exportSpecies: (count) => `Exportar ${n(count, 'espécie própria', 'espécies próprias')}`,
  pastLimit: {
    rows: (limit) => `A lista tem mais de ${limit} linhas. Divida-a em arquivos menores.`,
    columns: (limit) =>
      `O arquivo tem mais de ${limit} colunas. Uma lista tem uma linha por árvore ou espécie.`,
    megabytes: (limit) =>
      `O arquivo passa de ${limit} MB. Remova as abas e colunas desnecessárias, ou divida-o.`,
    unpackedMegabytes: (limit) =>
      `A planilha passa de ${limit} MB ao ser descompactada. Salve só a aba da lista, como CSV.`,
    units: (limit) =>
      `A lista tem mais de ${limit} unidades. Confira a coluna escolhida para a unidade.`,
    plots: (limit) =>
      `Seriam mais de ${limit} parcelas. Confira a coluna de parcela e o número de parcelas.`,
    stems: (limit) =>
      `O projeto teria mais de ${limit} árvores, demais para fazer backup ou enviar.`,
  },
  unreadable: {
    empty: 'O arquivo está vazio.',
    notASpreadsheet:
      'Não é uma planilha .xlsx nem um arquivo CSV. Abra-o em um programa de planilhas e salve em um desses formatos.',
    oldOrLocked: 'É uma planilha .xls antiga ou tem senha. Salve-a como .xlsx ou CSV, sem senha.',
    damaged:
      'O arquivo está danificado ou não é uma planilha .xlsx. Abra-o em um programa de planilhas e salve como .xlsx ou CSV.',
    openQuote: (row) =>
      `A linha ${row} tem aspas soltas, o que impede separar as linhas seguintes. Remova-as e tente de novo.`,
  },
  noRows: 'Não há linhas abaixo do cabeçalho.',
  needsSize:
    'Nenhuma coluna de diâmetros ou circunferências foi encontrada. Escolha-a, ou dê a ela o título DAP ou CAP.',
  needsName: 'Nenhuma coluna com os nomes das espécies foi encontrada. Escolha-a.',
  toConfirm: 'O arquivo deixa isto em aberto',
  asRead: 'Como o arquivo é lido',
  likely: (answer) => `Mais provável: ${answer}`,
  needsAnswer: 'Escolha uma opção.',
  unread: (names) => `Colunas não importadas: ${names}`,
  none: 'Nenhuma',
  sheet: 'Aba',
  headerRow: 'Linha do cabeçalho',
  unitOf: (name) => `Unidade de “${name}”`,
  statusCode: (name, code) => `${name} “${code}”`,
  zone: 'Fuso UTM',
  zoneUnknown: 'Não sei: guardar nas observações',
  zoneNorth: (zone) => `${zone} norte`,
  zoneSouth: (zone) => `${zone} sul`,
  roles: {
    size: 'DAP ou CAP',
    estimated: 'Marca de alturas estimadas',
    unit: 'Estrato ou unidade de corte',
    unitArea: 'Área da unidade',
    plotGroup: 'Parcelas numeradas dentro de',
    plotSize: 'Área da parcela ou fator de expansão',
    count: 'Árvores por linha',
    species: 'Espécie',
    genus: 'Gênero',
    commonName: 'Nome popular',
    speciesCode: 'Código da espécie',
    family: 'Família',
    status: 'Viva ou morta',
    north: 'Latitude ou coordenada norte',
    east: 'Longitude ou coordenada leste',
  },
  furtherSizes: {
    stems: 'Outros fustes da árvore',
    readings: 'O mesmo fuste: usar a média',
    unread: 'Outra coisa: não importar',
  },
  questions: {
    sheet: 'Várias abas têm uma lista, e importa-se uma por vez. Qual?',
    size: 'Qual coluna tem o DAP ou a CAP?',
    stemMeasure: (name) => `“${name}” é diâmetro ou circunferência?`,
    unit: (name, examples) => `Em que unidade está “${name}” (${examples})?`,
    furtherSizes: (names) => `O que há em “${names}”?`,
    height: 'Qual coluna tem as alturas medidas?',
    estimates: (name) =>
      `“${name}” tem estimativas. Qual coluna deve valer como alturas medidas, se houver?`,
    heightKind: (name) => `As alturas em “${name}” são totais ou comerciais?`,
    plotGroup: (name) =>
      `O mesmo código de parcela aparece com vários valores de “${name}”. Se são parcelas diferentes, qual coluna as distingue?`,
    unitArea: 'Qual coluna dá a área de cada unidade, se houver?',
    count: 'Qual coluna diz quantas árvores cada linha representa, se houver?',
    status: (name, code) => `Uma árvore com “${code}” em “${name}” está viva ou morta?`,
    density:
      'A biomassa exige a densidade básica: massa seca em estufa sobre volume verde. Qual coluna a contém, se houver?',
    zone: 'As coordenadas parecem UTM. Em que fuso (WGS 84 ou SIRGAS 2000) estão?',
  },
  aboutCell: (name, text, problem) => `${name} “${text}”: ${problem}`,
  remarks: {
    summary: (label) => `Linha de resumo (“${label}”).`,
    footnote: (text) => `Uma nota (“${text}”).`,
    spillsOver:
      'Tem mais células que o cabeçalho, então elas podem estar deslocadas. Procure um separador a mais ou uma vírgula decimal sem aspas.',
    headerAgain: 'O cabeçalho, repetido.',
    noValue: (name) => `Falta o valor de “${name}”.`,
    noneCounted: 'Não conta nenhuma árvore.',
    nameTooLong: (count) => `Um nome tem mais de ${count} caracteres.`,
    tooManyStems: (count) => `Uma árvore tem no máximo ${count} fustes.`,
    repeats: (row) => `Repete a linha ${row}.`,
    notMeasured: 'Tomada como não medida.',
    keptInNotes: 'Vai para as observações da árvore.',
    notAQuality: 'As classes de qualidade são 1, 2 e 3.',
    notAPosition: 'As coordenadas da linha não dão uma posição.',
    notesCut: (count) => `As observações são cortadas em ${n(count, 'caractere', 'caracteres')}.`,
    furtherStem: (row) => `Tomada como outro fuste da árvore da linha ${row}.`,
    renumbered: (number, row) =>
      `A linha ${row} também tem uma árvore ${number}, então esta recebe outro número.`,
    alreadyThere: 'Já está no projeto.',
    numberThere: (number) => `O projeto já tem ali uma árvore ${number}, com outro DAP.`,
    sameSpecies: (row) => `A linha ${row} já tem esta espécie.`,
  },
  mixedPlotSizes: (name) =>
    `“${name}” varia entre árvores da mesma parcela, como em parcelas concêntricas ou de raio variável. O Stemtally dá um só tamanho a cada parcela, então os valores por área não vão bater com os do arquivo.`,
  rows: 'Linhas',
  rowNamed: (row) => `Linha ${row}`,
  rowCount: (count) => n(count, 'linha', 'linhas'),
  into: 'Importar para',
  unitsOfPlots: 'Onde estão suas parcelas',
  newUnit: (name) => `Nova: ${name}`,
  emptyPlotCode: (number) => `Vazia ${number}`,
  stemsTaken: 'Fustes aceitos',
  deadCount: (count) => n(count, 'está morto', 'estão mortos'),
  liveAndDead: 'Vivos e mortos',
  meanDbh: 'DAP médio',
  species: 'Espécies',
  notSet: 'sem valor',
  inFile: (name) => `No arquivo: ${name}`,
  projectName: 'Nome do projeto',
  plots: 'Parcelas',
  units: 'Unidades',
  emptyCount: (count) => n(count, 'está vazia', 'estão vazias'),
  refused: 'Não aceitos',
  changed: 'Aceitos com alteração',
  passed: 'Não fazem parte da lista',
  nothingToImport: 'Não há nada novo para importar.',
  alreadyThere: (count) => `${n(count, 'fuste já está', 'fustes já estão')} neste projeto.`,
  addAnyway: 'Adicionar mesmo assim',
  addAnywayHint: 'Só se forem outras árvores. Elas recebem novos números.',
  areaClashes: (count) =>
    `${n(count, 'área do arquivo difere', 'áreas do arquivo diferem')} do projeto. Os resultados usam a do projeto até você editar a unidade ou parcela.`,
  areaClash: (name, listed, kept) => `${name}: ${listed} no arquivo, ${kept} no projeto`,
  twinProject: (name) =>
    `O projeto “${name}” já tem estas árvores. Importar cria um segundo projeto.`,
  heightsClash: {
    total:
      'Este projeto mede alturas totais. As do arquivo entram como comerciais, e as totais serão estimadas quando possível.',
    merchantable:
      'Este projeto mede só alturas comerciais. As alturas totais do arquivo vão para as observações.',
  },
  methodClash: {
    plots:
      'O arquivo não indica parcelas, então todas as árvores de uma unidade vão para uma só parcela.',
    census:
      'Um censo não tem parcelas: estas contam como todas as árvores da unidade. Os códigos de parcela vão para as observações.',
  },
  fieldName: 'Nome de campo',
  fieldNamesNote:
    'Um nome desconhecido, ou que pode ser de várias espécies, fica como nome de campo. Substitua-o depois nas espécies do projeto.',
  unitNumbered: (name) => `unidade ${name}`,
  plotSizeHint: 'Para as parcelas sem um tamanho válido no arquivo.',
  areaOf: (name) => `Área: ${name}`,
  plotsOf: (name) => `Parcelas: ${name}`,
  plotsKnown: (count) => `Pelo menos ${n(count, 'parcela', 'parcelas')}`,
  missingPlots: 'Faltam no arquivo as parcelas sem árvores?',
  missingPlotsHint:
    'Parcelas vazias contam como zero. Sem elas, todos os valores saem altos demais.',
  plotsListed: {
    all: 'Não falta nenhuma',
    some: 'Faltam algumas',
  },
  areasFromFile: 'Ler as áreas de um arquivo',
  areasFound: (count, unit) => `${n(count, 'área lida', 'áreas lidas')}, em ${unit}`,
  noAreasFound:
    'Nenhuma área foi encontrada. O arquivo precisa de um cabeçalho, uma coluna com os nomes das unidades e outra com o título Área.',
  projectArea: (area) => `O projeto terá ${area}.`,
  openUnitShrinks: (name, area) =>
    `${name} cobre o que sobra das outras unidades, então diminui para ${area}.`,
  speciesOutcomes: {
    added: 'Novas',
    updated: 'Atualizadas',
    unchanged: 'Sem alteração',
    refused: 'Não aceitas',
  },
};
