import { counted } from '../../counted';
import type { Dictionary } from '../en';

const n = counted.es;

export const projects: Dictionary['projects'] = {
  title: 'Proyectos',
  emptyTitle: 'Aún no hay inventarios',
  emptyText: 'Cree un proyecto y empiece a medir, con o sin cobertura.',
  create: 'Crear proyecto',
  newTitle: 'Nuevo proyecto',
  edit: 'Editar proyecto',
  delete: 'Eliminar proyecto',
  deleted: 'Proyecto eliminado',
  deleteMessage: (count) =>
    `Esto elimina ${n(count, 'árbol', 'árboles')} de este dispositivo, con las parcelas y fotos del proyecto. No se puede deshacer.`,
  import: 'Importar',
  importProject: 'Abrir un archivo de proyecto',
  importTrees: 'Importar una lista de árboles',
  actionsFor: (name) => `Más opciones de ${name}`,
  edited: (when) => `Editado: ${when}`,
  totalArea: 'Superficie total',
  methodHints: {
    plots: 'Mida parcelas y estime toda la superficie, con su error de muestreo.',
    census: 'Mida todos los árboles, por unidades de corta.',
  },
  newPlotsOnly: 'Para las parcelas nuevas. Las existentes conservan su forma y tamaño.',
  targetErrorHint: 'El ± del volumen que debe alcanzar el inventario.',
  stemMeasureHint: 'Lo que marca su cinta a la altura del pecho.',
  heightKindHints: {
    total: 'Hasta el ápice. Puede añadir la altura comercial a cualquier árbol.',
    merchantable:
      'Hasta el final del fuste aprovechable. El factor de forma del proyecto rige para todas las especies.',
  },
  sizesKept:
    'Los árboles ya registrados conservan su tamaño. Si escribió circunferencias como diámetros, o al revés, corrija esos árboles.',
  heightsReread:
    'Las alturas ya registradas se leerán como de este tipo, lo que cambia los volúmenes.',
  fixedFormFactor: 'Usar este factor de forma en todas las especies',
  fixedFormFactorHint: 'Para permisos que fijan un solo factor. Si no, prevalece el de la especie.',
  tabs: {
    units: 'Unidades',
    preSampling: 'Premuestreo',
    results: 'Resultados',
    export: 'Exportar',
  },
  firstUnit: {
    stratum: 'Rodal 1',
    cuttingUnit: 'Unidad 1',
  },
  addUnit: {
    stratum: 'Añadir rodal o estrato',
    cuttingUnit: 'Añadir unidad de corta',
  },
  deleteUnit: {
    stratum: 'Eliminar estrato',
    cuttingUnit: 'Eliminar unidad de corta',
  },
  unitDeleted: {
    stratum: 'Estrato eliminado',
    cuttingUnit: 'Unidad de corta eliminada',
  },
  deleteUnitMessage: {
    stratum: (count) =>
      `Esto elimina sus parcelas y ${n(count, 'árbol', 'árboles')}, con sus puntos de ahusamiento y fotos.`,
    cuttingUnit: (count) =>
      `Esto elimina ${n(count, 'árbol', 'árboles')}, con sus puntos de ahusamiento y fotos.`,
  },
  whichUnit: {
    stratum: '¿En qué estrato?',
    cuttingUnit: '¿En qué unidad de corta?',
  },
  areaTakenFrom: (name, left) => `Hasta ${left}. ${name} cubre el resto.`,
  areaLeftOpen: (left) =>
    `Déjela en blanco para cubrir lo que dejen las demás unidades, ahora ${left}.`,
  unassigned: (area) =>
    `Sin asignar a ninguna unidad, y por tanto fuera de los resultados: ${area}.`,
  addPlot: 'Añadir parcela',
  noPlotsYet: 'Aún sin parcelas',
  notStarted: 'Sin empezar',
  findPlot: 'Buscar una parcela',
  noSuchPlot: 'Ninguna parcela tiene ese código.',
  species: 'Especies del proyecto',
  speciesShort: 'Especies',
  showMap: 'Ver en el mapa',
  follow: {
    title: '¿Qué proyectos deben actualizarse?',
    message:
      'Los proyectos marcados toman los valores nuevos y sus cifras cambian. Los demás conservan los suyos.',
    apply: 'Actualizar los marcados',
    none: 'No actualizar ninguno',
  },
  refusals: {
    unitsExceedProject: (units, project) =>
      `Las unidades sumarían ${units}, más que el proyecto (${project}).`,
    plotsExceedUnit: (name, plots, area) =>
      `Las parcelas de ${name} cubrirían ${plots}, más que su superficie (${area}).`,
    secondOpenUnit: (name) =>
      `Solo una unidad puede cubrir el resto. Indique aquí una superficie, o dé una a ${name}.`,
    unitWithoutArea: (name) =>
      `${name} tendría parcelas o árboles, pero no superficie. Reduzca las demás unidades o amplíe el proyecto.`,
    methodFixed: 'El método no puede cambiar cuando ya hay parcelas o árboles.',
    twoHeights:
      'Algunos árboles tienen altura comercial además de la total, así que el proyecto no puede pasar a solo alturas comerciales.',
    lastUnit: 'Un proyecto necesita al menos una unidad.',
    unitNameTaken: (name) => `Ya hay otra unidad llamada ${name}.`,
    plotCodeTaken: (code) => `Ese estrato ya tiene una parcela ${code}.`,
  },
};
