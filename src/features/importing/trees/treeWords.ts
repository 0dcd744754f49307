import type { ListKind } from '../tables/findHeader';
import { labelled, named, type Vocabulary } from '../tables/headers';
import { NAME_WORDS } from '../tables/speciesColumns';

const DIAMETER = '(?:diameter|diametro|diam|dia)';
const GIRTH = '(?:girth|circumference|circunferencia|circunf|circ|perimeter|perimetro)';
const AT_BREAST = '(?:bh|130?|breast height|(?:altura )?(?:peito|pecho)|normal)';
const OVER_BARK = '(?: (?:ob|cc|over bark|outside bark|com casca|con corteza))?';
/** Which stem, reading or year: CAP2, DAP b, DBH_2019. */
const WHICH = '(?: (?:stem |fuste )?\\d+|\\s[a-h])?';

const HEIGHT = '(?:height|hgt|ht|altura|alt|h)';
const MEASURED = '(?:measured|meas|medida|obs|observed|observada|real)';
const MERCHANTABLE =
  '(?:merchantable|merch|commercial|comercial|com|bole|fuste(?: limpio)?|fustal|saw)';
const ESTIMATED = '(?:est|estim\\w+|pred\\w*|calc\\w*|model\\w*|fitted|imputed|adj|ajust\\w+)';

const STRATUM = 'stratum|strata|estrato';
const UNIT = 'unit|cutting unit|ut|unidade?|unidade (?:trabalho|corte)|(?:unidad|parcela) corta';
const STAND = 'stand|compartment|talhao|rodal|lote|cuartel|canton|quadra|plantio';
const PLOT = '(?:sample )?plot|parcela|parc|unidade amostral|unidad (?:muestreo|muestral)|ua';
const AREA = '(?:area|size|superficie|sup|tamanho|tamano)';

const LEVELS = '(?:min|max|mean|avg|medio|media|promedio|dom|qm|clas\\w*|cat\\w*|prev\\w*|inc\\w*)';
/** Any other phrase with one of these words, unless it is about classes, means or estimates. */
const mentioning = (words: string): RegExp =>
  new RegExp(`^(?!.*\\b(?:${LEVELS}|${ESTIMATED}|${HEIGHT})\\b).*\\b(?:${words})\\b`);

export const TREE_WORDS = {
  unit: [labelled(STRATUM), labelled(UNIT), labelled(STAND)],
  plot: [
    labelled(PLOT),
    labelled('plt|plt cn|quadrat|cuadrante|transect|transecto|sitio|amostra'),
    labelled('point|ponto|punto|subplot|subparcela'),
  ],
  /** What plot numbers may start again within. */
  plotGroup: [
    labelled(STRATUM, UNIT, STAND, 'cluster|conglomerado|block|bloco|bloque|transect|transecto'),
    labelled('site|location|forest|county|farm|fazenda|finca|predio|populacao|fragmento'),
    labelled('year|ano|anho|invyr|census|censo|visit|medicao|medicion|inventory|inventario'),
  ],
  tree: [
    labelled('tree|arvore|arv|arbol|arb|pie|individual|individuo|indiv|ind'),
    labelled('(?:tree )?tag|placa|plaqueta|etiqueta'),
    named('no?|nr|nro|num|numero|number|id'),
  ],
  stem: [labelled('stem(?: tag)?|fuste|tallo|tronco')],
  count: [
    named(
      '(?:tree )?(?:count|tally)|freq|frequency|frequencia|frecuencia|cantidad|quantidade|qtde?',
      'n|(?:(?:no?|num|numero|number) )?(?:trees|arvores|arboles|pies|individuos)',
    ),
  ],
  ...NAME_WORDS,
  diameter: [
    named(
      `(?:(?:tree )?(?:dbh|dap)(?: bh| ${DIAMETER} ${AT_BREAST})?|dn|d 130?|(?:d|${DIAMETER}) (?:${AT_BREAST}|dbh|dap))${OVER_BARK}${WHICH}`,
    ),
    named(`(?:tree |stem |trunk )?${DIAMETER}${OVER_BARK}${WHICH}`),
    named(`d${WHICH}`),
    mentioning('dbh|dap'),
  ],
  girth: [
    named(
      `(?:(?:cap|gbh|pap)(?: bh| ${GIRTH} ${AT_BREAST})?|girth|c 130?|${GIRTH} (?:${AT_BREAST}|cap|gbh))${OVER_BARK}${WHICH}`,
    ),
    named(`(?:tree |stem |trunk |normal )?${GIRTH}${OVER_BARK}${WHICH}`),
    // CBH is also the height of the crown's base.
    named(`cbh${WHICH}`),
    mentioning('cap|gbh'),
  ],
  totalHeight: [
    named(`(?:(?:total|tot) ${HEIGHT}|(?:height|ht|altura|alt) t|${HEIGHT} (?:total|tot))${WHICH}`),
    named(
      `(?:${MEASURED} ${HEIGHT}|${HEIGHT}(?: total)? ${MEASURED}|h t|th|tht|(?:total )?tree ${HEIGHT}|altura(?: total)? (?:arvore|arbol))${WHICH}`,
    ),
  ],
  /** Of a kind that the name leaves open. */
  height: [named(`(?:height|hgt|altura|h)${WHICH}`), named('alt')],
  merchHeight: [
    named(`(?:${MERCHANTABLE} ${HEIGHT}|${HEIGHT} ${MERCHANTABLE}|h c|hf|mht)${WHICH}`),
  ],
  /** Either the estimates themselves, or a mark on the rows whose height is one. */
  estimatedHeight: [
    named(`${ESTIMATED}(?: total| ${MERCHANTABLE})? ${HEIGHT}`),
    named(`(?:${HEIGHT}|th)(?: total| tot| ${MERCHANTABLE})?(?: is)? ${ESTIMATED}`),
    named(
      `(?:is )?estim\\w+|${HEIGHT} (?:source|method|type)|(?:origem|origen|metodo|tipo) altura`,
    ),
  ],
  dead: [named(`(?:is )?(?:dead|mort[ao]|muert[ao]|mortality|snag)${WHICH}`)],
  live: [named('(?:is )?(?:live|alive|living|viv[ao])')],
  status: [
    labelled(
      `(?:tree |plant |df )?status${WHICH}|(?:live|alive)(?: or)? dead|viv[ao] (?:mort|muert)[ao]`,
    ),
    labelled('situacao|estado|condition|condicao|condicion|vitality|vitalidade?'),
  ],
  /** Columns that sometimes say "dead" among other things. */
  remarks: [
    named('cat|category|categoria|health|sanidade?|(?:estado )?(?:fito)?sanit\\w+|cod\\w*'),
  ],
  quality: [
    named('(?:stem |tree |classe? |clase )?(?:quality|qualidade|calidad|qual)(?: class| fuste)?'),
    named('qf|cf|grade'),
  ],
  lat: [named('(?:tree |gps |decimal |plot )?lat(?:itude?)?(?: (?:dd|deg\\w*|wgs 84))?')],
  lon: [named('(?:tree |gps |decimal |plot )?(?:lng|long?(?:itude?)?)(?: (?:dd|deg\\w*|wgs 84))?')],
  north: [
    named('(?:coord\\w* |point |gps )?(?:utm )?(?:y|northing|norte)(?: utm| coord\\w*)?|utm n'),
  ],
  east: [
    named('(?:coord\\w* |point |gps )?(?:utm )?(?:x|easting|l?este?)(?: utm| coord\\w*)?|utm e'),
  ],
  plotSize: [named(`(?:${PLOT}|trans) ${AREA}|${AREA} (?:${PLOT})`)],
  expansion: [named('expansion factor|fac?tor expans(?:ion|ao)|expan|expf|tph|tpa(?: unadj)?')],
  unitArea: [
    named(`(?:${STRATUM}|${UNIT}|${STAND}) ${AREA}|${AREA} (?:${STRATUM}|${UNIT}|${STAND}|est)`),
    named('area|superficie'),
  ],
  notes: [named('notes?|notas?|comments?|remarks?|obs|observa\\w+|comentarios?')],
} satisfies Vocabulary<string>;

export const TREE_LIST: ListKind = {
  vocabulary: TREE_WORDS,
  essential: ['diameter', 'girth'],
  sheetName: ({ workbook }) => workbook.sheets.trees,
};

/** What cells say, as `nameKey` gives them. */
export const CELL_WORDS = {
  // A dead top or branch is no dead tree.
  dead: /^((standing|arvore|arbol) )?((dead|snag|sec[ao])( (standing|tree|em pe|en pie))?$|(mort[ao]s?|muert[ao]s?|morreu)\b(?!.*\b(pont|punta|copa|topo|apice|rama|galho|parcial|parte|metade|mitad)))/,
  live: /^(a|l|v|li|live( .+)?|alive|living|viv[ao]|normal|ok|healthy|san[ao]|sadi[ao]|good|fair|poor|buen[ao]|boa|bom|regular|mal[ao]|ruim|draft|borrador|rascunho)$/,
  yes: /^(1|x|y|s|t|yes|si|sim|true|verdadero|verdadeiro)$/,
  no: /^(0|n|f|no|nao|false|falso)$/,
  estimated: new RegExp(`^(e|${ESTIMATED})$`),
  noTree: /^(0|none|empty( plot)?|no trees?|no tally|sin arboles|sem arvores|(parcela )?va[cz]ia)$/,
  qualities: [
    /^(1|i|a|(1 )?(good|buen[ao]|boa|bom))$/,
    /^(2|ii|b|(2 )?(fair|regular))$/,
    /^(3|iii|c|(3 )?(poor|mal[ao]|ruim))$/,
  ],
};
