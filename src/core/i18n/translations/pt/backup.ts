import { counted } from '../../counted';
import type { Dictionary } from '../en';

const n = counted.pt;

export const backup: Dictionary['backup'] = {
  title: 'Backup',
  invitation:
    'Entre para guardar uma cópia dos seus projetos e fotos no servidor e restaurá-los em qualquer aparelho.',
  signIn: 'Entrar',
  popupTitle: 'Código aceito',
  popupText: 'Você pode fechar esta janela e voltar ao Stemtally.',
  signOut: 'Sair',
  signOutTitle: 'Sair da conta?',
  signOutMessage:
    'Seus projetos ficam neste aparelho e seus backups no servidor. Para entrar de novo é preciso conexão e um novo código.',
  now: 'Fazer backup agora',
  last: (time) => `Último backup: ${time}`,
  never: 'Ainda não há backup deste aparelho',
  allSent: 'Tudo está no backup.',
  nothingToSend: 'Não há projetos neste aparelho.',
  projectsToSend: (count) => `${n(count, 'projeto', 'projetos')} aguardando backup`,
  states: {
    local: 'Sem backup',
    dirty: 'Alterações sem backup',
    backedUp: 'Backup em dia',
  },
  photosToSend: (count) => `${n(count, 'foto', 'fotos')} sem backup`,
  steps: {
    connecting: 'Conectando ao servidor…',
    project: (name) => `Enviando “${name}”…`,
    photo: (number, total) => `Enviando foto ${number} de ${total}…`,
  },
  finished: 'Backup concluído',
  needsAttention: 'O backup precisa da sua atenção em Ajustes',
  willResume: (cause) =>
    `${cause} O backup continuará sozinho enquanto o aplicativo estiver aberto.`,
  projectRefused: (name, cause) => `O backup de “${name}” não foi feito. ${cause}`,
  photosFailed: (count) =>
    `Falhou o envio de ${n(count, 'foto', 'fotos')}. O próximo backup tentará de novo.`,
  conflict: {
    explanation: (time, trees) =>
      `Essa versão (${time}, ${trees}) pode ter trabalho de outro aparelho. Restaure-a como cópia para comparar as duas. Com o backup por cima, a sua passa a ser a mais recente e essa fica guardada para sempre no servidor. Nada é mesclado.`,
    copy: 'Restaurá-la como cópia',
    onTop: 'Fazer backup por cima',
  },
  restore: 'Restaurar',
  restoring: {
    signIn: 'Você não entrou na conta',
    emptyTitle: 'Ainda não há backups',
    emptyText:
      'No aparelho que tem os projetos, entre com este endereço e toque em Fazer backup agora.',
    choose: 'Escolha a versão que quer trazer para este aparelho.',
    latest: 'Mais recente',
    passedOver: 'Deixada de lado',
    photos: (count) => n(count, 'foto', 'fotos'),
    earlier: (count) => `Ver ${n(count, 'versão anterior', 'versões anteriores')}`,
    usage: (used, quota) => `${used} MB de ${quota} MB em uso no servidor`,
    replaceTitle: (name) => `Substituir “${name}” neste aparelho?`,
    onDevice: (trees, time) => `Neste aparelho: ${trees}, editado em ${time}`,
    inBackup: (trees, time) => `No backup: ${trees}, enviado em ${time}`,
    nothingUnsent: 'O projeto não mudou aqui desde o último backup.',
    losesWork: 'Este aparelho tem trabalho sem backup. Ao substituir, ele se perde para sempre.',
    downloading: (name) => `Baixando “${name}”…`,
    done: 'Projeto restaurado',
    withoutPictures: (count) =>
      `${n(count, 'foto nunca chegou', 'fotos nunca chegaram')} ao servidor. Todo o resto está aqui.`,
  },
  server: 'Servidor de backup',
  noServer: 'Não definido',
  address: {
    label: 'Endereço do servidor',
    hint: 'Peça a quem administra o servidor do Stemtally na sua organização.',
    signsOut: 'Ao trocar de servidor você sai da conta. Seus backups ficam no anterior.',
    reset: 'Usar o servidor padrão',
    malformed: 'Digite um endereço como backup.example.org.',
    insecure: 'Use um endereço https://, para que ninguém possa ler seus dados no caminho.',
    silent: 'Nenhum servidor do Stemtally responde a este aplicativo nesse endereço.',
  },
  deletion: {
    row: 'Excluir minha conta e meus dados na nuvem',
    working: 'Excluindo a conta…',
    title: 'Excluir sua conta?',
    message: (email) =>
      `A conta ${email} e todos os seus backups e fotos são excluídos do servidor, para todos que a compartilham. Não é possível desfazer.`,
    confirm: 'Excluir conta',
    wipe: 'Apagar também os projetos deste aparelho',
    wipeHint: 'Sem marcar, eles ficam aqui.',
    wipeTitle: 'Apagar também este aparelho?',
    wipeMessage: (count, trees) =>
      `Isso exclui ${n(count, 'projeto', 'projetos')} com ${trees}, todas as fotos, suas espécies próprias e os mapas salvos. Não restará nenhum backup para restaurar.`,
    confirmWipe: 'Excluir tudo',
    done: {
      account: 'Conta excluída',
      everything: 'Conta e projetos excluídos',
    },
  },
  errors: {
    offline: 'Sem conexão.',
    unreachable: 'Sem conexão com o servidor.',
    signedOut: 'Sua sessão expirou. Entre de novo.',
    accountDeleted:
      'Esta conta e seus backups foram excluídos. Os projetos deste aparelho estão intactos.',
    notFound: 'Esse backup não está mais no servidor.',
    newerFormat:
      'Este aplicativo usa um formato mais novo do que o servidor lê. Peça a quem o administra que o atualize.',
    conflict: 'O servidor tem uma versão na qual esta não se baseia.',
    tooLarge:
      'É maior do que o servidor aceita. Exporte um arquivo de projeto para guardar uma cópia.',
    tooMany: 'O servidor está ocupado.',
    fault: 'O servidor teve um problema.',
    quota: 'O espaço da sua conta no servidor está cheio. Peça mais a quem o administra.',
    invalid: (detail) => `O servidor não aceitou (${detail}).`,
    popupBlocked:
      'O navegador bloqueou a janela de acesso. Permita pop-ups neste site e tente de novo.',
  },
};
