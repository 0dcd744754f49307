import { counted } from '../../counted';
import type { Dictionary } from '../en';

const n = counted.es;

export const catalog: Dictionary['catalog'] = {
  published: 'publicado',
  derived: 'derivado',
  unavailable: 'No se pudo cargar el catálogo incorporado.',
  deletionBlocked:
    'No se puede eliminar esta especie mientras haya árboles que la usen. Primero reemplácela en:',
  densityHint: (unit, meant) => `Parece estar en ${unit}. Si es así, escriba ${meant}.`,
  taperIncomplete: 'Escriba B1, B2 y B3, o ninguno de los tres.',
  taperNotAStem:
    'B1, B2 y B3 no describen un fuste. Revise el orden y los signos: B1 es cercano a 1 y B2 es negativo.',
  searchBy: 'Nombre, familia o código',
  speciesCount: (count) => n(count, 'especie', 'especies'),
  closest: 'Sin coincidencia exacta. Los nombres más parecidos:',
  nothingFound: 'No se encontró ninguna especie',
  tryFieldName:
    'Pruebe con menos letras, o registre el árbol con un nombre de campo e identifíquelo después.',
  tryOwnSpecies: 'Pruebe con menos letras o filtros, o añádala como especie propia.',
  notInProject: 'Ninguna especie de este proyecto tiene ese nombre.',
  addFieldName: 'Añadir como nombre de campo',
  fieldNameHint: '¿Árbol desconocido? Escriba un nombre de campo.',
  fieldNameNote:
    'Es un nombre de campo. Cuando identifique los árboles, reemplácelo por su especie.',
  synonymNamed: (name) => `sin. ${name}`,
  favouriteNamed: (name) => `Favorita: ${name}`,
  kinds: {
    builtIn: 'Solo lectura',
    own: 'Propia',
    field: 'Nombre de campo',
    unidentified: 'Valores predeterminados',
  },
  only: {
    own: 'Propias',
    favourites: 'Favoritas',
    inUse: 'En uso',
  },
  noneYet: {
    own: 'Añada una especie, o copie una incorporada para cambiar sus valores.',
    favourites: 'Toque la estrella junto a una especie para tenerla a mano.',
    inUse: 'Las especies aparecen aquí cuando registra árboles de ellas.',
  },
  groups: {
    conifer: 'Conífera',
    broadleaf: 'Latifoliada',
  },
  filters: {
    only: 'Mostrar',
    group: 'Grupo',
    region: 'Región',
  },
  all: 'Todas',
  regionsNote:
    'Donde las fuentes registran la especie, nativa o plantada. Muchas no tienen región.',
  regions: {
    northAmerica: 'Norteamérica',
    centralAmerica: 'México, Centroamérica y el Caribe',
    southAmerica: 'Sudamérica',
    europe: 'Europa',
    africa: 'África',
    asia: 'Asia',
    oceania: 'Oceanía',
  },
  importAndExport: 'Importar o exportar mis especies',
  names: 'Nombres y distribución',
  allNames: 'Ver todos los nombres',
  scientific: 'Nombre científico',
  common: 'Nombre común',
  family: 'Familia',
  code: 'Código',
  codes: 'Códigos',
  codeHint: 'El código corto de su cuadrilla, para buscarla.',
  synonyms: 'Sinónimos y variedades',
  recordedIn: 'Registrada en',
  languages: {
    en: 'Inglés',
    es: 'Español',
    pt: 'Portugués',
    fr: 'Francés',
    de: 'Alemán',
  },
  coefficients: 'Coeficientes',
  densityShort: 'Densidad',
  taperShort: 'Ahusamiento',
  befShort: 'FEB',
  formFactorShort: 'Forma',
  taper: 'Coeficientes de ahusamiento',
  meanings: {
    density: 'Masa anhidra sobre volumen verde.',
    bef: 'Masa seca aérea sobre la del fuste completo. Suma ramas y hojas, no raíces.',
    formFactor:
      'Volumen del fuste con corteza, como fracción de un cilindro de igual DAP y altura total.',
    taper:
      'El diámetro d con corteza a la altura h, para el trozado: (d/DAP)² = B1 + B2·(h/H) + B3·(h/H)².',
  },
  noFormFactor: 'Sin valor: se aplica el factor de forma del proyecto.',
  noTaper: 'Sin valores: el perfil del fuste sigue el factor de forma.',
  example: (dbh, height) => `Árbol de ejemplo: DAP ${dbh}, altura ${height}`,
  exampleNote: (form, carbon) => `Con factor de forma ${form} y fracción de carbono ${carbon}.`,
  usedIn: 'Proyectos que la usan',
  unused: 'Ninguno todavía.',
  add: 'Añadir especie',
  newSpecies: 'Nueva especie',
  addToMine: 'Añadir a mis especies',
  edit: 'Editar especie',
  copy: 'Copiar y editar',
  startsFromGenus: 'Los valores de abajo parten de los de su género.',
  duplicateOwn: 'Ya tiene una especie con este nombre.',
  duplicateBuiltIn: (name) =>
    `El catálogo ya tiene ${name}. Aparecerán ambas, la suya marcada como «Propia».`,
  delete: 'Eliminar especie',
  deleted: 'Especie eliminada',
  deleteMessage: 'Ningún árbol la usa. Se perderán sus nombres y valores.',
  projectListHint:
    'Las especies se suman al registrar árboles. Abra una para cambiar sus valores o reemplazarla.',
  overridden: 'Valores del proyecto',
  differs: 'Difiere del catálogo',
  keepsValues: (count) =>
    `Este proyecto difiere del catálogo en ${n(count, 'especie', 'especies')}.`,
  takeNew: 'Usar los valores del catálogo',
  takeNewTitle: '¿Usar los valores del catálogo?',
  takeNewMessage: 'Cambiarán los resultados de este proyecto.',
  override: 'Cambiar valores en este proyecto',
  overrideTitle: 'Valores para este proyecto',
  overrideNote: (species, project) =>
    `Lo que cambie aquí vale para ${species} solo en «${project}», y se conserva cuando cambia el catálogo.`,
  undo: 'Descartar los valores del proyecto',
  undoTitle: '¿Volver a los valores originales?',
  fixedFactor: (value) =>
    `Este proyecto aplica su propio factor de forma, ${value}, a todas las especies.`,
  replace: 'Reemplazar especie',
  replaceWith: 'Reemplazar por…',
  replaceTitle: '¿Reemplazar esta especie?',
  replaceMessage: (trees, from, to) =>
    `${from} (${trees}) pasa a ser ${to} en todo este proyecto, y sus resultados cambian. Después no se podrán distinguir de los árboles que ya eran de esa especie.`,
  sameSpecies: 'Los árboles ya son de esa especie. Elija otra.',
  replaced: 'Especie reemplazada',
  remove: 'Eliminar de este proyecto',
  removed: 'Eliminada del proyecto',
  removeMessage:
    'Ningún árbol de aquí la usa. Solo se elimina la copia de este proyecto, con los valores fijados para ella.',
  sources: {
    intro:
      'Cada valor incorporado indica su fuente. Un valor publicado figura tal como lo da su fuente; uno derivado se calculó para este catálogo con los árboles o las ecuaciones de la fuente. n cuenta los árboles, registros o especies en que se basa.',
    groups: {
      density: 'Densidad básica',
      bef: 'Expansión de biomasa',
      form: 'Factor de forma y ahusamiento',
      names: 'Nombres y listas de árboles',
    },
    methods: {
      density:
        'El valor de la especie; si falta, el de su género, el de su familia o la media de todas las especies.',
      bef: 'La mediana de los árboles pesados de la especie; si falta, su valor publicado, o la mediana de su género, o de coníferas o latifoliadas.',
      form: 'Solo donde la especie tiene datos propios con corteza. LegacyTreeData, arriba, también aporta fustes medidos.',
      names:
        'Los nombres se combinaron y unificaron a partir de estas listas y de USDA FIA. Un modelo de lenguaje eligió las principales especies maderables y, entre los nombres listados, los preferidos.',
    },
    licence: (name) => `Licencia: ${name}`,
    noLicence: 'Sin licencia de datos; se citan datos puntuales.',
  },
};
