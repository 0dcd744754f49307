import { counted } from '../../counted';
import type { Dictionary } from '../en';

const n = counted.es;

export const exporting: Dictionary['exporting'] = {
  workbook: 'Libro de Excel',
  workbookText:
    'Todos los árboles, parcelas y resultados, listos para una tabla dinámica o una auditoría.',
  openWorkbook: 'Exportar libro',
  report: 'Informe en PDF',
  reportText: 'Resultados, gráficos y métodos, listos para firmar y enviar al cliente.',
  openReport: 'Exportar informe',
  sendWorkbook: {
    phone: 'Compartir libro',
    desktop: 'Descargar libro',
  },
  sendReport: {
    phone: 'Compartir PDF',
    desktop: 'Ver el informe',
  },
  downloaded: 'Libro descargado',
  units: 'Unidades que se incluyen',
  allUnits: 'Todas',
  someUnits: 'Solo algunas',
  noUnits: 'Marque al menos una unidad.',
  kind: 'Tipo de libro',
  kinds: {
    full: 'Libro completo',
    audit: 'Libro de auditoría',
  },
  kindHints: {
    full: 'Valores fijos, en las hojas que marque abajo.',
    audit:
      'Solo Árboles, Parcelas, Unidades y Resumen, con fórmulas: al cambiar un DAP cambian los totales y sus errores.',
  },
  sheets: 'Hojas',
  sections: 'Secciones',
  partsNote: 'El resumen se incluye siempre. Las partes que quedarían vacías no aparecen.',
  photoLimit: (count) => `Hasta ${n(count, 'foto reducida', 'fotos reducidas')}`,
  paper: 'Papel',
  papers: {
    a4: 'A4',
    letter: 'Carta',
  },
  details: 'Datos del informe',
  detailsHint: 'Cliente, ubicación, autor, logotipo y observaciones',
  detailsNote:
    'Todos son opcionales. Se guardan con este proyecto y aparecen en su informe y su libro.',
  logo: 'Logotipo',
  chooseLogo: 'Elegir un logotipo',
  removeLogo: 'Quitar el logotipo',
  badLogo: (megabytes) => `Elija una imagen PNG o JPEG de ${megabytes} MB como máximo.`,
  preview: 'Vista previa del informe',
  print: 'Imprimir o guardar como PDF',
  steps: {
    results: 'Reuniendo los resultados',
    filling: (sheet) => `Llenando la hoja ${sheet}`,
    writing: 'Escribiendo el libro',
    packing: 'Comprimiendo el archivo',
    trees: 'Escribiendo los árboles en CSV',
    photo: (number, count) => `Reduciendo la foto ${number} de ${count}`,
    layout: 'Componiendo tablas y gráficos',
    printing: 'Imprimiendo las páginas',
    ready: 'Listo para enviar',
  },
  tooLarge: 'Demasiado grande para este dispositivo',
  tooManyCells: (count, limit) =>
    `Este libro tendría ${count} celdas, y aquí el límite es ${limit}.`,
  tooManyRows: (list, count, limit) =>
    `«${list}» tendría ${count} filas, y aquí el límite es ${limit}.`,
  splitOffer: 'En su lugar puede exportar dos archivos: el resumen y todos los árboles en CSV.',
  leaveOut: 'Omita las parcelas o algunas de las unidades.',
  rowCount: (count) => n(count, 'fila', 'filas'),
  willWithhold: 'El documento no informará volumen, biomasa ni carbono, y dirá por qué.',
  split: 'Resumen y árboles en CSV',
  fewerUnits: 'Elegir menos unidades',
  printHung:
    'El informe tardó demasiado en imprimirse y no se envió nada. Reintente sin las fotos o las listas largas.',
  printBlank:
    'El informe salió en blanco y no se envió nada. Cierre otras aplicaciones y reintente, u omita las fotos.',
  fileNotes: {
    audit: 'auditoría',
    trees: 'árboles',
  },
};
