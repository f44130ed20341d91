import type { vaults as english } from '../en/vaults';
import type { Translation } from '../translation';

export const vaults: Translation<typeof english> = {
  title: '보관함',
  defaultName: '내 노트',
  source: { onedrive: 'OneDrive', webdav: 'WebDAV', local: '파일 앱' },
  notSyncedYet: '아직 동기화 전',
  swipeHint: '왼쪽으로 밀어 이름을 바꾸거나 연결을 해제해요.',
  unavailable: '열 수 없음',
  openFailed:
    '이 기기에 있는 보관함 데이터를 열지 못했어요. 저장 공간이나 앱 업데이트를 확인해 주세요.',
  welcome: {
    headline: '내 노트를',
    headlineAccent: '있던 자리 그대로.',
    message: '마크다운 폴더를 열어 오프라인에서도 찾고 쓰세요. 파일은 변환하지 않아요.',
    emptyTitle: '아직 보관함이 없어요',
    emptyMessage: 'OneDrive, WebDAV 서버, 파일 앱의 폴더를 연결해 보세요.',
  },
  add: {
    title: '보관함 추가',
    subtitle: '노트가 어디에 있나요?',
    onedrive: '로그인하고 폴더 선택',
    webdav: 'Nextcloud, Synology, 개인 서버',
    local: '이 기기 또는 iCloud Drive',
  },
  connectError: {
    notConfigured: '이 빌드에는 Microsoft 클라이언트 ID가 없어서 OneDrive를 쓸 수 없어요.',
    wrongAccount: '이 계정에는 보관함 폴더가 없어요. 전에 쓰던 계정으로 로그인해 주세요.',
    wrongDirectory: '이 폴더에는 보관함의 노트가 없어요. 전에 쓰던 폴더를 선택해 주세요.',
    onedrive: 'Microsoft에 로그인하지 못했어요. 연결을 확인하고 다시 시도해 주세요.',
    webdav: '보관함을 저장하지 못했어요. 다시 시도해 주세요.',
    local: '폴더를 열지 못했어요. 다시 선택해 주세요.',
  },
  webdav: {
    address: '서버 주소',
    username: '사용자 이름',
    password: '비밀번호',
    test: '연결 테스트',
    connected: '연결됐어요. 이제 저장할 수 있어요.',
    keychain: '비밀번호는 이 기기의 키체인에만 보관돼요.',
    invalidAddress: 'https://nas.example.com/notes 같은 주소를 입력해 주세요.',
    httpTitle: '암호화 없이 연결할까요?',
    httpMessage:
      'http 주소에서는 같은 네트워크의 다른 사람이 비밀번호와 노트를 볼 수 있어요. 믿을 수 있는 네트워크에서만 계속하세요.',
    httpConfirm: 'http로 연결',
    failure: {
      unauthorized: '사용자 이름 또는 비밀번호가 맞지 않아요',
      unsupportedAuthentication:
        '서버가 Basic 인증을 허용하지 않아요. 서버의 WebDAV 설정에서 켜 주세요.',
      forbidden: '이 계정에는 폴더를 열 권한이 없어요.',
      unreachable:
        '서버에 연결할 수 없어요. 주소와 네트워크를 확인해 주세요. 집이나 회사 안의 서버라면 설정에서 갈피의 로컬 네트워크 접근을 허용해야 해요.',
      certificate: '보안 연결에 실패했어요. 이 기기가 서버 인증서를 신뢰하는지 확인해 주세요.',
      notFound: '서버에서 폴더를 찾지 못했어요. 경로를 확인해 주세요.',
      notWebDav: 'WebDAV 주소가 아니에요. 서버 설정에서 WebDAV 주소를 확인해 주세요.',
      redirected: '서버가 다른 주소로 연결을 넘겨요. 그 주소를 입력해 주세요.',
      serverError: '서버에서 오류가 났어요. 잠시 후 다시 시도해 주세요.',
    },
  },
  drivePicker: {
    title: '폴더 선택',
    use: '이 폴더 사용',
    emptyTitle: '하위 폴더가 없어요',
    emptyMessage: '노트가 여기에 있다면 이 폴더를 사용하세요.',
    loadFailed: 'OneDrive가 응답하지 않아요. 네트워크를 확인해 주세요.',
    footnote: '이 폴더의 노트만 기기에 보관해요.',
  },
  indexing: {
    title: '노트를 읽고 있어요',
    message: '한 번 읽어 두면 오프라인에서도 검색할 수 있어요. 최근 노트부터 읽어요.',
    stoppedTitle: '읽기를 잠시 멈췄어요',
    stoppedMessage: '지금까지 읽은 노트는 바로 쓸 수 있어요.',
    found: '찾은 노트',
    read: '읽은 노트',
    listing: '노트를 찾는 중…',
    percent: '{{percent}}% 완료',
    browse: '먼저 둘러보기',
    resume: '이어서 읽기',
  },
  header: {
    switcher: '보관함 전환, {{name}}',
    menu: '더 보기',
    manage: '보관함 관리',
  },
  rename: {
    title: '보관함 이름 변경',
    label: '이름',
    hint: '갈피에 표시되는 이름만 바뀌어요.',
    empty: '이름을 입력해 주세요.',
    tooLong: '{{maxLength}}자 이하로 입력해 주세요.',
  },
  disconnect: {
    action: '연결 해제',
    title: '‘{{name}}’ 연결을 해제할까요?',
    message:
      '원본 파일은 그대로 남아요. 이 기기의 검색 색인, 내려받은 파일, 버전 기록, 로그인 정보만 지워요.',
    pending_other:
      '변경 사항 {{count, number}}개가 이 기기에만 있어요. 먼저 업로드하거나 내보내지 않으면 사라져요.',
    recording: '이 보관함에서 녹음 중이에요. 녹음을 마친 뒤 연결을 해제해 주세요.',
    upload: '지금 업로드',
    uploadFailed: '일부를 업로드하지 못했어요. 내보내기는 할 수 있어요.',
    export: '변경된 파일 내보내기',
    discard: '버리고 연결 해제',
  },
  signOut: {
    action: { onedrive: '로그아웃', webdav: '비밀번호 지우기', local: '로그아웃' },
    message:
      '다시 로그인할 때까지 동기화가 멈춰요. 노트와 아직 업로드하지 않은 내용은 이 기기에 남아요.',
  },
};
