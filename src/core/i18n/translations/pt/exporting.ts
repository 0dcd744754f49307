import { counted } from '../../counted';
import type { Dictionary } from '../en';

const n = counted.pt;

export const exporting: Dictionary['exporting'] = {
  workbook: 'Planilha do Excel',
  workbookText:
    'Todas as árvores, parcelas e resultados, prontos para uma tabela dinâmica ou uma auditoria.',
  openWorkbook: 'Exportar planilha',
  report: 'Relatório em PDF',
  reportText: 'Resultados, gráficos e métodos, prontos para assinar e enviar ao cliente.',
  openReport: 'Exportar relatório',
  sendWorkbook: {
    phone: 'Compartilhar planilha',
    desktop: 'Baixar planilha',
  },
  sendReport: {
    phone: 'Compartilhar PDF',
    desktop: 'Visualizar relatório',
  },
  downloaded: 'Planilha baixada',
  units: 'Unidades a incluir',
  allUnits: 'Todas',
  someUnits: 'Só algumas',
  noUnits: 'Marque pelo menos uma unidade.',
  kind: 'Tipo de planilha',
  kinds: {
    full: 'Planilha completa',
    audit: 'Planilha de auditoria',
  },
  kindHints: {
    full: 'Valores fixos, nas abas que você marcar abaixo.',
    audit:
      'Só Árvores, Parcelas, Unidades e Resumo, com fórmulas: ao mudar um DAP, mudam os totais e seus erros.',
  },
  sheets: 'Abas',
  sections: 'Seções',
  partsNote: 'O resumo é sempre incluído. As partes que ficariam vazias não aparecem.',
  photoLimit: (count) => `Até ${n(count, 'foto reduzida', 'fotos reduzidas')}`,
  paper: 'Papel',
  papers: {
    a4: 'A4',
    letter: 'Carta',
  },
  details: 'Dados do relatório',
  detailsHint: 'Cliente, local, autor, logotipo e observações',
  detailsNote:
    'Todos são opcionais. Ficam salvos com este projeto e aparecem no relatório e na planilha.',
  logo: 'Logotipo',
  chooseLogo: 'Escolher um logotipo',
  removeLogo: 'Remover o logotipo',
  badLogo: (megabytes) => `Escolha uma imagem PNG ou JPEG de no máximo ${megabytes} MB.`,
  preview: 'Prévia do relatório',
  print: 'Imprimir ou salvar como PDF',
  steps: {
    results: 'Reunindo os resultados',
    filling: (sheet) => `Preenchendo a aba ${sheet}`,
    writing: 'Gravando a planilha',
    packing: 'Compactando o arquivo',
    trees: 'Gravando as árvores em CSV',
    photo: (number, count) => `Reduzindo a foto ${number} de ${count}`,
    layout: 'Montando tabelas e gráficos',
    printing: 'Imprimindo as páginas',
    ready: 'Pronto para enviar',
  },
  tooLarge: 'Grande demais para este aparelho',
  tooManyCells: (count, limit) =>
    `Esta planilha teria ${count} células, e o limite aqui é ${limit}.`,
  tooManyRows: (list, count, limit) =>
    `“${list}” teria ${count} linhas, e o limite aqui é ${limit}.`,
  splitOffer: 'Em vez disso, você pode exportar dois arquivos: o resumo e todas as árvores em CSV.',
  leaveOut: 'Deixe de fora as parcelas ou algumas das unidades.',
  rowCount: (count) => n(count, 'linha', 'linhas'),
  willWithhold: 'O documento vai reter volume, biomassa e carbono, e dizer por quê.',
  split: 'Resumo e árvores em CSV',
  fewerUnits: 'Escolher menos unidades',
  printHung:
    'O relatório demorou demais para imprimir e nada foi enviado. Tente de novo sem as fotos ou as listas longas.',
  printBlank:
    'O relatório saiu em branco e nada foi enviado. Feche outros aplicativos e tente de novo, ou deixe as fotos de fora.',
  fileNotes: {
    audit: 'auditoria',
    trees: 'árvores',
  },
};
