import { counted } from '../../counted';
import type { Dictionary } from '../en';

const n = counted.pt;

export const projectFile: Dictionary['projectFile'] = {
  title: 'Arquivo de projeto',
  about: 'O projeto inteiro, para continuar no computador ou em outro celular.',
  includePhotos: 'Incluir fotos',
  export: 'Exportar arquivo de projeto',
  notOnDevice: (count) =>
    `Este aparelho não tem a imagem de ${n(count, 'foto', 'fotos')}, então o arquivo também não.`,
  chooseTitle: 'Continue de outro aparelho',
  chooseText:
    'Escolha um arquivo .stemtally, criado na aba Exportar de um projeto, no celular ou no computador.',
  choose: 'Escolher arquivo',
  imported: 'Projeto importado',
  withoutPictures: (count) =>
    `O arquivo não trazia a imagem de ${n(count, 'foto', 'fotos')}. Todo o resto está aqui.`,
  existsTitle: 'Este projeto já está neste aparelho',
  existsText:
    'Substituir descarta a versão deste aparelho. Manter os dois adiciona a do arquivo como uma cópia separada.',
  onDevice: 'Neste aparelho',
  inFile: 'No arquivo',
  editedLater: 'Edição mais recente',
  replace: 'Substituir',
  keepBoth: 'Manter os dois',
  loseWorkTitle: 'Substituir a versão deste aparelho?',
  losesEdits:
    'O que foi alterado ou fotografado aqui e não está no arquivo será perdido para sempre.',
  losesTrees: (count) =>
    `O arquivo não traz, ou traz com valores mais antigos, ${n(count, 'árvore', 'árvores')} deste aparelho. Esse trabalho será perdido para sempre.`,
  copyOf: (name) => `${name} (cópia)`,
  steps: {
    reading: 'Lendo o arquivo…',
    writing: 'Compactando os registros…',
    photo: (number, total) => `Foto ${number} de ${total}`,
    saving: 'Salvando o projeto…',
  },
  problems: {
    foreign: 'Este não é um arquivo de projeto do Stemtally.',
    damaged: 'O arquivo está incompleto ou danificado. Copie ou exporte de novo.',
    notJson: 'Os registros do projeto estão danificados: não são JSON válido em UTF-8.',
    locked:
      'O arquivo foi recompactado com senha ou com um método incomum. Use-o como o Stemtally o exportou.',
    wrapped: 'Este zip contém um arquivo de projeto. Descompacte-o e abra o arquivo .stemtally.',
    several: 'O arquivo contém mais de um projeto. Abra um arquivo de projeto por vez.',
    newerVersion: (version) =>
      `Este projeto foi salvo por um Stemtally mais novo (formato ${version}). Atualize o aplicativo para abri-lo.`,
    unsafePath: (path) => `O arquivo tem uma entrada que aponta para fora da sua pasta: “${path}”.`,
    fileTooLarge: (gigabytes) =>
      `Um arquivo de projeto pode ter no máximo ${gigabytes} GB. Exporte-o sem as fotos.`,
    photoTooLarge: (megabytes) => `Uma foto ultrapassa o limite de ${megabytes} MB.`,
    recordsTooLarge: (megabytes) =>
      `Os registros do projeto ultrapassam o limite de ${megabytes} MB.`,
    tooManyTrees: (count) => `O projeto ultrapassa o limite de ${n(count, 'árvore', 'árvores')}.`,
    tooManyPhotos: (count) => `O projeto ultrapassa o limite de ${n(count, 'foto', 'fotos')}.`,
    missingValue: (path) => `Falta um valor: ${path}.`,
    invalidValue: (path, value) => `Um valor não é válido: ${path} é “${value}”.`,
    tooLow: (path, value, bound) =>
      `Um valor está fora do intervalo: ${path} é ${value}, e o mínimo é ${bound}.`,
    tooHigh: (path, value, bound) =>
      `Um valor está fora do intervalo: ${path} é ${value}, e o máximo é ${bound}.`,
    repeated: (path, value) => `Um registro aparece duas vezes: ${path} repete “${value}”.`,
    brokenReference: (path, value) =>
      `Há uma referência quebrada: ${path} é “${value}”, e esse registro não está onde deveria.`,
    areas: (reason) => `As áreas do projeto não fecham. ${reason}`,
    idTaken: (name) =>
      `Alguns dos seus registros têm identificadores de outro projeto deste aparelho, “${name}”.`,
  },
};
