import { counted } from '../../counted';
import type { Dictionary } from '../en';

const n = counted.es;

export const importing: Dictionary['importing'] = {
  speciesTitle: 'Lista de especies',
  treesIntroTitle: 'Traiga sus planillas de campo',
  treesIntro:
    'Elija un libro de Excel (.xlsx) o un archivo CSV con una fila por árbol. Revisará las columnas y los totales antes de guardar nada.',
  speciesIntroTitle: 'Sus especies en una hoja de cálculo',
  speciesIntro:
    'Importe un libro de Excel (.xlsx) o un archivo CSV con una fila por especie. Basta con el nombre; los valores que falten se toman del catálogo.',
  chooseFile: 'Elegir archivo',
  reading: 'Leyendo el archivo…',
  saving: 'Guardando…',
  writing: 'Creando el libro…',
  columnsTitle: 'Revise las columnas',
  previewTitle: 'Vista previa',
  detailsTitle: 'Lo que falta en el archivo',
  toPreview: 'Ver la vista previa',
  next: 'Continuar',
  importTrees: (count) => `Importar ${n(count, 'árbol', 'árboles')}`,
  treesImported: (count) => n(count, 'árbol importado', 'árboles importados'),
  importSpecies: (count) => `Importar ${n(count, 'especie', 'especies')}`,
  speciesImported: (count) => n(count, 'especie importada', 'especies importadas'),
  exportSpecies: (count) => `Exportar ${n(count, 'especie propia', 'especies propias')}`,
  pastLimit: {
    rows: (limit) => `La lista tiene más de ${limit} filas. Divídala en archivos más pequeños.`,
    columns: (limit) =>
      `El archivo tiene más de ${limit} columnas. Una lista lleva una fila por árbol o especie.`,
    megabytes: (limit) =>
      `El archivo supera los ${limit} MB. Quite las hojas y columnas que sobren, o divídalo.`,
    unpackedMegabytes: (limit) =>
      `El libro ocupa más de ${limit} MB al descomprimirse. Guarde solo la hoja de la lista, como CSV.`,
    units: (limit) =>
      `La lista tiene más de ${limit} unidades. Revise la columna elegida para la unidad.`,
    plots: (limit) =>
      `Serían más de ${limit} parcelas. Revise la columna de parcela y el número de parcelas.`,
    stems: (limit) =>
      `El proyecto tendría más de ${limit} árboles, demasiados para respaldarlo o enviarlo.`,
  },
  unreadable: {
    empty: 'El archivo está vacío.',
    notASpreadsheet:
      'No es un libro .xlsx ni un archivo CSV. Ábralo en un programa de hojas de cálculo y guárdelo en uno de esos formatos.',
    oldOrLocked:
      'Es un libro .xls antiguo o tiene contraseña. Guárdelo como .xlsx o CSV, sin contraseña.',
    damaged:
      'El archivo está dañado o no es un libro .xlsx. Ábralo en un programa de hojas de cálculo y guárdelo como .xlsx o CSV.',
    openQuote: (row) =>
      `La fila ${row} tiene unas comillas sueltas que impiden separar las filas siguientes. Quítelas y reintente.`,
  },
  noRows: 'No hay filas debajo del encabezado.',
  needsSize:
    'No se encontró una columna de diámetros o circunferencias. Elíjala, o titúlela DAP o CAP.',
  needsName: 'No se encontró una columna con los nombres de las especies. Elíjala.',
  toConfirm: 'El archivo no aclara esto',
  asRead: 'Cómo se lee el archivo',
  likely: (answer) => `Lo más probable: ${answer}`,
  needsAnswer: 'Elija una opción.',
  unread: (names) => `Columnas que no se importan: ${names}`,
  none: 'Ninguna',
  sheet: 'Hoja',
  headerRow: 'Fila de encabezado',
  unitOf: (name) => `Unidad de «${name}»`,
  statusCode: (name, code) => `${name} «${code}»`,
  zone: 'Zona UTM',
  zoneUnknown: 'No se sabe: guardarlas en observaciones',
  zoneNorth: (zone) => `${zone} norte`,
  zoneSouth: (zone) => `${zone} sur`,
  roles: {
    size: 'DAP o CAP',
    estimated: 'Marca de alturas estimadas',
    unit: 'Estrato o unidad de corta',
    unitArea: 'Superficie de la unidad',
    plotGroup: 'Parcelas numeradas dentro de',
    plotSize: 'Tamaño de parcela o factor de expansión',
    count: 'Árboles por fila',
    species: 'Especie',
    genus: 'Género',
    commonName: 'Nombre común',
    speciesCode: 'Código de la especie',
    family: 'Familia',
    status: 'Vivo o muerto',
    north: 'Latitud o coordenada norte',
    east: 'Longitud o coordenada este',
  },
  furtherSizes: {
    stems: 'Otros fustes del árbol',
    readings: 'El mismo fuste: tomar el promedio',
    unread: 'Otra cosa: no importar',
  },
  questions: {
    sheet: 'Varias hojas tienen una lista y se importa una a la vez. ¿Cuál?',
    size: '¿Qué columna tiene el DAP o la CAP?',
    stemMeasure: (name) => `¿«${name}» es diámetro o circunferencia?`,
    unit: (name, examples) => `¿En qué unidad está «${name}» (${examples})?`,
    furtherSizes: (names) => `¿Qué hay en «${names}»?`,
    height: '¿Qué columna tiene las alturas medidas?',
    estimates: (name) =>
      `«${name}» tiene estimaciones. ¿Qué columna debe contar como alturas medidas, si hay alguna?`,
    heightKind: (name) => `¿Las alturas de «${name}» son totales o comerciales?`,
    plotGroup: (name) =>
      `Un mismo código de parcela aparece con varios valores de «${name}». Si son parcelas distintas, ¿qué columna las distingue?`,
    unitArea: '¿Qué columna da la superficie de cada unidad, si hay alguna?',
    count: '¿Qué columna dice cuántos árboles representa cada fila, si hay alguna?',
    status: (name, code) => `¿Un árbol con «${code}» en «${name}» está vivo o muerto?`,
    density:
      'La biomasa requiere la densidad básica: masa seca al horno sobre volumen verde. ¿Qué columna la tiene, si hay alguna?',
    zone: 'Las coordenadas parecen UTM. ¿En qué zona (WGS 84) están?',
  },
  aboutCell: (name, text, problem) => `${name} «${text}»: ${problem}`,
  remarks: {
    summary: (label) => `Fila de resumen («${label}»).`,
    footnote: (text) => `Una nota («${text}»).`,
    spillsOver:
      'Tiene más celdas que el encabezado, así que pueden estar corridas. Busque un separador de más o una coma decimal sin comillas.',
    headerAgain: 'El encabezado, repetido.',
    noValue: (name) => `Falta el valor de «${name}».`,
    noneCounted: 'No cuenta ningún árbol.',
    nameTooLong: (count) => `Un nombre tiene más de ${count} caracteres.`,
    tooManyStems: (count) => `Un árbol tiene como máximo ${count} fustes.`,
    repeats: (row) => `Repite la fila ${row}.`,
    notMeasured: 'Se toma como no medida.',
    keptInNotes: 'Pasa a las observaciones del árbol.',
    notAQuality: 'Las clases de calidad son 1, 2 y 3.',
    notAPosition: 'Las coordenadas de la fila no dan una posición.',
    notesCut: (count) => `Las observaciones se recortan a ${n(count, 'carácter', 'caracteres')}.`,
    furtherStem: (row) => `Se toma como otro fuste del árbol de la fila ${row}.`,
    renumbered: (number, row) =>
      `La fila ${row} también tiene un árbol ${number}, así que este recibe otro número.`,
    alreadyThere: 'Ya está en el proyecto.',
    numberThere: (number) => `El proyecto ya tiene allí un árbol ${number}, con otro DAP.`,
    sameSpecies: (row) => `La fila ${row} ya tiene esta especie.`,
  },
  mixedPlotSizes: (name) =>
    `«${name}» varía entre árboles de una misma parcela, como en parcelas concéntricas o de radio variable. Stemtally da un solo tamaño a cada parcela, así que sus cifras por superficie no coincidirán con las del archivo.`,
  rows: 'Filas',
  rowNamed: (row) => `Fila ${row}`,
  rowCount: (count) => n(count, 'fila', 'filas'),
  into: 'Importar a',
  unitsOfPlots: 'Donde están sus parcelas',
  newUnit: (name) => `Nueva: ${name}`,
  emptyPlotCode: (number) => `Vacía ${number}`,
  stemsTaken: 'Fustes aceptados',
  deadCount: (count) => n(count, 'está muerto', 'están muertos'),
  liveAndDead: 'Vivos y muertos',
  meanDbh: 'DAP medio',
  species: 'Especies',
  notSet: 'sin valor',
  inFile: (name) => `En el archivo: ${name}`,
  projectName: 'Nombre del proyecto',
  plots: 'Parcelas',
  units: 'Unidades',
  emptyCount: (count) => n(count, 'está vacía', 'están vacías'),
  refused: 'No aceptados',
  changed: 'Aceptados con un cambio',
  passed: 'No son parte de la lista',
  nothingToImport: 'No hay nada nuevo que importar.',
  alreadyThere: (count) => `${n(count, 'fuste ya está', 'fustes ya están')} en este proyecto.`,
  addAnyway: 'Añadirlos de todos modos',
  addAnywayHint: 'Solo si son otros árboles. Reciben números nuevos.',
  areaClashes: (count) =>
    `${n(count, 'superficie del archivo difiere', 'superficies del archivo difieren')} del proyecto. Los resultados usan la del proyecto hasta que edite la unidad o parcela.`,
  areaClash: (name, listed, kept) => `${name}: ${listed} en el archivo, ${kept} en el proyecto`,
  twinProject: (name) =>
    `El proyecto «${name}» ya tiene estos árboles. Al importar se crea un segundo proyecto.`,
  heightsClash: {
    total:
      'Este proyecto mide alturas totales. Las del archivo entran como comerciales, y las totales se estimarán cuando sea posible.',
    merchantable:
      'Este proyecto mide solo alturas comerciales. Las alturas totales del archivo pasan a las observaciones.',
  },
  methodClash: {
    plots:
      'El archivo no indica parcelas, así que todos los árboles de una unidad van a una sola parcela.',
    census:
      'Un censo no tiene parcelas: estos cuentan como todos los árboles de su unidad. Los códigos de parcela pasan a las observaciones.',
  },
  fieldName: 'Nombre de campo',
  fieldNamesNote:
    'Un nombre desconocido, o que puede ser de varias especies, queda como nombre de campo. Reemplácelo después en las especies del proyecto.',
  unitNumbered: (name) => `la unidad ${name}`,
  plotSizeHint: 'Para las parcelas sin un tamaño válido en el archivo.',
  areaOf: (name) => `Superficie de ${name}`,
  plotsOf: (name) => `Parcelas en ${name}`,
  plotsKnown: (count) => `Al menos ${n(count, 'parcela', 'parcelas')}`,
  missingPlots: '¿Faltan en el archivo las parcelas sin árboles?',
  missingPlotsHint:
    'Las parcelas vacías cuentan como cero. Sin ellas, todas las cifras salen demasiado altas.',
  plotsListed: {
    all: 'No falta ninguna',
    some: 'Faltan algunas',
  },
  areasFromFile: 'Leer las superficies de un archivo',
  areasFound: (count, unit) => `${n(count, 'superficie leída', 'superficies leídas')}, en ${unit}`,
  noAreasFound:
    'No se encontraron superficies. El archivo necesita un encabezado, una columna con los nombres de las unidades y otra titulada Superficie.',
  projectArea: (area) => `El proyecto abarcará ${area}.`,
  openUnitShrinks: (name, area) =>
    `${name} cubre lo que dejan las demás unidades, así que se reduce a ${area}.`,
  speciesOutcomes: {
    added: 'Nuevas',
    updated: 'Actualizadas',
    unchanged: 'Sin cambios',
    refused: 'No aceptadas',
  },
};
