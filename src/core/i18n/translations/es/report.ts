import { counted } from '../../counted';
import type { Dictionary } from '../en';

const n = counted.es;

export const report: Dictionary['report'] = {
  title: 'Informe de inventario forestal',
  contents: 'Contenido',
  madeWith: 'Calculado con Stemtally',
  details: {
    client: 'Cliente',
    location: 'Ubicación',
    author: 'Autor',
    organisation: 'Organización',
    remarks: 'Observaciones',
  },
  sections: {
    units: 'Resultados por unidad',
    sampling: 'Estadísticas del muestreo',
    species: 'Composición de especies',
    stand: 'Tabla de rodal',
    products: 'Productos',
    carbon: 'Biomasa y carbono',
    map: 'Mapa',
    checks: 'Revisión de los datos',
    methods: 'Métodos',
    signatures: 'Firmas',
    plots: 'Lista de parcelas',
    photos: 'Fotos',
    trees: 'Lista de árboles',
  },
  tableNumber: (number) => `Tabla ${number}`,
  figureNumber: (number) => `Figura ${number}`,
  survey: 'El levantamiento',
  projectArea: 'Superficie del proyecto',
  coveredArea: 'Superficie cubierta',
  intensity: 'Intensidad de muestreo',
  firstPlot: 'Primera parcela registrada',
  lastPlot: 'Última parcela registrada',
  caveats: 'Para tener en cuenta',
  nothingMeasured: 'Aún no se ha medido nada, así que no hay resultados.',
  noLiveTrees: 'No se encontraron árboles vivos.',
  onlyUnits: (count, all, names) =>
    `Abarca ${count} de las ${all} unidades del proyecto: ${names}.`,
  withheldIn: (names) =>
    `No se informan volumen, biomasa ni carbono para el total ni para: ${names}.`,
  estimatedShare: (count, all) => `Alturas estimadas a partir del diámetro: ${count} de ${all}.`,
  draftsLeftOut: 'Los borradores no entran en ningún conteo ni cifra.',
  shortTons: '«ton» es la tonelada corta, de 2000 lb.',
  abbreviations:
    'DE: desviación estándar entre parcelas. CV: coeficiente de variación. EE: error estándar. gl: grados de libertad.',
  withheld: 'Un guion indica una cifra pendiente hasta que todo árbol tenga altura.',
  legend: {
    measured: 'Parcela medida',
    empty: 'Parcela sin árboles',
    planned: 'Parcela planificada',
  },
  positionOf: {
    plot: 'posición de la parcela',
    tree: 'posición del árbol',
    point: 'posición del punto',
  },
  source: 'Fuente',
  otherSpecies: 'Otras especies',
  everyOne: 'Todas',
  captions: {
    unitMeans: 'Existencias de cada unidad',
    unitTotals: 'Totales de cada unidad',
    unitChart: 'Volumen medio de cada unidad',
    unitChartLimits: (confidence) =>
      `Volumen medio de cada unidad, con sus límites de confianza al ${confidence}`,
    statistics: (unit) => `Estadísticas del volumen, en ${unit}`,
    limits: (confidence) => `Totales con sus límites de confianza al ${confidence}`,
    speciesChart: 'Volumen por especie',
    species: 'Especies por valor de importancia, sobre 300',
    diameterChart: 'Distribución diamétrica',
    classes: 'Árboles vivos por clase diamétrica',
    matrix: (figure) => `${figure} por clase diamétrica y especie`,
    heightChart: 'Altura medida frente al diámetro',
    heightCurve: 'Altura medida frente al diámetro, con la curva de todo el proyecto',
    unitProducts: 'Volumen por unidad y producto',
    carbonUnits: 'Biomasa, carbono y CO₂e por unidad',
    carbon: 'Existencias aéreas en árboles vivos',
    map: 'Posiciones en grados, WGS 84',
    coefficients: 'Coeficientes de cada especie y sus fuentes',
    curves: 'Curvas de altura utilizadas',
  },
  classNote: 'Cada clase incluye su límite inferior y no el superior.',
  planOfWhole: 'El tamaño de muestra es el de todo el proyecto.',
  noPlan:
    'No se calculó el tamaño de muestra: requiere al menos 2 parcelas piloto, con algo de volumen.',
  unmapped: (count) => `${n(count, 'parcela no tiene', 'parcelas no tienen')} coordenadas.`,
  photosShown: (shown, all) => `Fotos mostradas: ${shown} de ${all}.`,
  listTooLong: (count) =>
    `Con ${n(count, 'fila', 'filas')}, esta lista es demasiado larga para imprimirla. Está disponible como hoja de cálculo.`,
  preparedBy: 'Elaborado por',
  receivedBy: 'Recibido por',
  placeAndDate: 'Lugar y fecha',
  methods: {
    design: 'Diseño y medición',
    designs: {
      plots:
        'Los árboles se midieron en parcelas de superficie fija, cada una expandida según su superficie horizontal p. Una parcela sin árboles cuenta como cero; una solo planificada queda fuera.',
      census:
        'Los árboles se contaron en su totalidad en cada unidad de corta. Los totales son sumas, y las medias, totales divididos por la superficie. Una unidad de corta sin iniciar queda fuera.',
    },
    stems:
      'Cada fuste bifurcado bajo la altura del pecho cuenta como un árbol. Los muertos se cuentan aparte; las demás cifras son de árboles vivos.',
    girth: 'Los fustes se midieron por circunferencia.',
    volume: 'Área basal y volumen',
    volumes: {
      total:
        'El volumen con corteza v de un fuste resulta de su área basal g, su altura total H y el factor de forma f.',
      merchantable:
        'El volumen con corteza v de un fuste resulta de su área basal g, su altura comercial H y el factor de forma f.',
    },
    fixedForm: (value) => `El factor de forma es ${value} para todas las especies.`,
    speciesForm: (value) =>
      `El factor de forma es el de la especie si lo tiene, y si no, ${value}.`,
    curves: (least) =>
      `Una altura no medida proviene de una curva c, ajustada por mínimos cuadrados a las alturas medidas de árboles vivos. Cada árbol toma la curva del primero de estos grupos con al menos ${least} alturas y b > 0: su especie en su unidad, su especie, su unidad, todo el proyecto.`,
    plotRatio:
      'En una parcela con al menos 3 alturas medidas, esos árboles escalan la curva por r, limitado entre la mitad y el doble. En las demás, r es 1.',
    heightBounds: (least, most) =>
      `La curva da al menos ${least}. Una estimación no supera ${most} ni baja de la altura comercial o del punto de ahusamiento más alto del árbol. Una altura medida nunca se sustituye.`,
    carbon:
      'La biomasa aérea seca B resulta del volumen, la densidad básica ρ y el factor de expansión de biomasa. El carbono C es una fracción fija de ella. No se incluyen raíces, madera muerta, hojarasca ni suelo.',
    estimates: 'Medias y error de muestreo',
    unitMean:
      'La media m de un estrato es la de sus n parcelas, cuya desviación estándar es s. Su error estándar e se corrige por la fracción muestreada de su superficie A.',
    stratified:
      'Los L estratos se ponderan por su fracción W de la superficie cubierta. Los totales son las medias por la superficie.',
    sampleSize:
      'El número de parcelas necesario es el menor n que cumple esta condición, con t a n − 1 grados de libertad. E es el error admisible y N, el número de parcelas que cubrirían la superficie.',
    importance: {
      plots:
        'Suma de los porcentajes de una especie en los árboles (densidad), el área basal (dominancia) y las presencias en parcelas (frecuencia).',
      census:
        'Suma de los porcentajes de una especie en los árboles (densidad), el área basal (dominancia) y las presencias en unidades de corta (frecuencia).',
    },
    profiles: {
      total:
        'El diámetro d a la altura h se interpola entre los puntos medidos del fuste. Sin ellos, sigue el modelo de ahusamiento de la especie (Kozak, Munro y Smith 1969) o, en su defecto, una curva cuyo exponente k da al fuste su factor de forma.',
      merchantable:
        'El diámetro d a la altura h se interpola entre los puntos medidos del fuste. Sin ellos, se deduce del factor de forma.',
    },
    bucking: (stump) =>
      `Desde un tocón de ${stump} hasta la altura comercial, o si no hasta el ápice, se corta cada producto por orden mientras quepa, primero el largo mayor. El resto es residuo. Una troza de largo ℓ tiene el volumen de Smalian.`,
    references: 'Referencias',
  },
};
