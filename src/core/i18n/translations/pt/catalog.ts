import { counted } from '../../counted';
import type { Dictionary } from '../en';

const n = counted.pt;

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
  searchBy: 'Nome, família ou código',
  speciesCount: (count) => n(count, 'espécie', 'espécies'),
  closest: 'Nenhum nome igual. Os mais parecidos:',
  nothingFound: 'Nenhuma espécie encontrada',
  tryFieldName:
    'Tente com menos letras, ou registre a árvore com um nome de campo e identifique-a depois.',
  tryOwnSpecies: 'Tente com menos letras ou filtros, ou adicione-a como espécie própria.',
  notInProject: 'Nenhuma espécie deste projeto tem esse nome.',
  addFieldName: 'Adicionar como nome de campo',
  fieldNameHint: 'Árvore desconhecida? Digite um nome de campo.',
  fieldNameNote:
    'Este é um nome de campo. Quando identificar as árvores, substitua-o pela espécie delas.',
  synonymNamed: (name) => `sin. ${name}`,
  favouriteNamed: (name) => `Favorita: ${name}`,
  kinds: {
    builtIn: 'Só leitura',
    own: 'Própria',
    field: 'Nome de campo',
    unidentified: 'Valores padrão',
  },
  only: {
    own: 'Minhas',
    favourites: 'Favoritas',
    inUse: 'Em uso',
  },
  noneYet: {
    own: 'Adicione uma espécie, ou copie uma do aplicativo para mudar seus valores.',
    favourites: 'Toque na estrela ao lado de uma espécie para tê-la à mão.',
    inUse: 'As espécies aparecem aqui quando você registra árvores delas.',
  },
  groups: {
    conifer: 'Conífera',
    broadleaf: 'Folhosa',
  },
  filters: {
    only: 'Mostrar',
    group: 'Grupo',
    region: 'Região',
  },
  all: 'Todas',
  regionsNote: 'Onde as fontes registram a espécie, nativa ou plantada. Muitas não têm região.',
  regions: {
    northAmerica: 'América do Norte',
    centralAmerica: 'México, América Central e Caribe',
    southAmerica: 'América do Sul',
    europe: 'Europa',
    africa: 'África',
    asia: 'Ásia',
    oceania: 'Oceania',
  },
  importAndExport: 'Importar ou exportar minhas espécies',
  names: 'Nomes e distribuição',
  allNames: 'Ver todos os nomes',
  scientific: 'Nome científico',
  common: 'Nome popular',
  family: 'Família',
  code: 'Código',
  codes: 'Códigos',
  codeHint: 'O código curto da sua equipe, para encontrá-la.',
  synonyms: 'Sinônimos e variedades',
  recordedIn: 'Registrada em',
  languages: {
    en: 'Inglês',
    es: 'Espanhol',
    pt: 'Português',
    fr: 'Francês',
    de: 'Alemão',
  },
  coefficients: 'Coeficientes',
  densityShort: 'Densidade',
  taperShort: 'Afilamento',
  befShort: 'FEB',
  formFactorShort: 'Forma',
  taper: 'Coeficientes de afilamento',
  meanings: {
    density: 'Massa seca em estufa sobre volume verde.',
    bef: 'Massa seca acima do solo sobre a do fuste inteiro. Soma galhos e folhas, não raízes.',
    formFactor:
      'Volume do fuste com casca, como fração de um cilindro de mesmo DAP e altura total.',
    taper:
      'O diâmetro d com casca na altura h, para o traçamento: (d/DAP)² = B1 + B2·(h/H) + B3·(h/H)².',
  },
  noFormFactor: 'Sem valor: vale o fator de forma do projeto.',
  noTaper: 'Sem valores: o perfil do fuste segue o fator de forma.',
  example: (dbh, height) => `Árvore de exemplo: DAP ${dbh}, altura ${height}`,
  exampleNote: (form, carbon) => `Com fator de forma ${form} e fração de carbono ${carbon}.`,
  usedIn: 'Projetos que a usam',
  unused: 'Nenhum ainda.',
  add: 'Adicionar espécie',
  newSpecies: 'Nova espécie',
  addToMine: 'Adicionar às minhas espécies',
  edit: 'Editar espécie',
  copy: 'Copiar e editar',
  startsFromGenus: 'Os valores abaixo partem dos do seu gênero.',
  duplicateOwn: 'Você já tem uma espécie com este nome.',
  duplicateBuiltIn: (name) =>
    `O catálogo já tem ${name}. As duas aparecerão, a sua marcada como “Própria”.`,
  delete: 'Excluir espécie',
  deleted: 'Espécie excluída',
  deleteMessage: 'Nenhuma árvore a usa. Seus nomes e valores serão perdidos.',
  projectListHint:
    'As espécies entram aqui ao registrar árvores. Abra uma para mudar seus valores ou substituí-la.',
  overridden: 'Valores do projeto',
  differs: 'Difere do catálogo',
  keepsValues: (count) => `Este projeto difere do catálogo em ${n(count, 'espécie', 'espécies')}.`,
  takeNew: 'Usar os valores do catálogo',
  takeNewTitle: 'Usar os valores do catálogo?',
  takeNewMessage: 'Os resultados deste projeto vão mudar.',
  override: 'Mudar valores neste projeto',
  overrideTitle: 'Valores para este projeto',
  overrideNote: (species, project) =>
    `O que você mudar aqui vale para ${species} só em “${project}”, e permanece quando o catálogo muda.`,
  undo: 'Descartar os valores do projeto',
  undoTitle: 'Voltar aos valores originais?',
  fixedFactor: (value) =>
    `Este projeto aplica seu próprio fator de forma, ${value}, a todas as espécies.`,
  replace: 'Substituir espécie',
  replaceWith: 'Substituir por…',
  replaceTitle: 'Substituir esta espécie?',
  replaceMessage: (trees, from, to) =>
    `${from} (${trees}) passa a ser ${to} em todo este projeto, e os resultados mudam. Depois não será possível distingui-las das árvores que já eram dessa espécie.`,
  sameSpecies: 'As árvores já são dessa espécie. Escolha outra.',
  replaced: 'Espécie substituída',
  remove: 'Excluir deste projeto',
  removed: 'Excluída do projeto',
  removeMessage:
    'Nenhuma árvore daqui a usa. Só a cópia deste projeto é excluída, com os valores definidos para ela.',
  sources: {
    intro:
      'Cada valor do aplicativo indica sua fonte. Um valor publicado aparece como a fonte o dá; um derivado foi calculado para este catálogo com as árvores ou equações da fonte. n conta as árvores, registros ou espécies em que ele se baseia.',
    groups: {
      density: 'Densidade básica',
      bef: 'Expansão de biomassa',
      form: 'Fator de forma e afilamento',
      names: 'Nomes e listas de árvores',
    },
    methods: {
      density:
        'O valor da espécie; na falta dele, o do gênero, o da família ou a média de todas as espécies.',
      bef: 'A mediana das árvores pesadas da espécie; na falta dela, seu valor publicado, ou a mediana do gênero, ou de coníferas ou folhosas.',
      form: 'Só onde a espécie tem dados próprios com casca. O LegacyTreeData, acima, também fornece fustes cubados.',
      names:
        'Os nomes foram reunidos e uniformizados a partir destas listas e do USDA FIA. Um modelo de linguagem escolheu as principais espécies madeireiras e, entre os nomes listados, os preferidos.',
    },
    licence: (name) => `Licença: ${name}`,
    noLicence: 'Sem licença de dados; citam-se dados pontuais.',
  },
};
