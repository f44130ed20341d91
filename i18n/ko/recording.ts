import type { recording as english } from '../en/recording';
import type { Translation } from '../translation';

export const recording: Translation<typeof english> = {
  pauseRecording: '녹음 일시 정지',
  resumeRecording: '녹음 계속하기',
  stopRecording: '녹음 마치고 저장',
  status: { recording: '녹음 중', paused: '일시 정지됨', saving: '저장 중…' },
  returnToNote: '녹음 중인 노트로 돌아가기: {{title}}',
  saved: '녹음을 저장했어요',
  empty: '녹음된 내용이 없어요',
  recovered: '‘{{title}}’의 녹음을 복구했어요',
  openSettings: '설정 열기',
  notNow: '나중에',
  outcomes: {
    permissionDenied: {
      title: '마이크 접근이 꺼져 있어요',
      message:
        '노트를 쓰면서 녹음하려면 마이크가 필요해요. 설정에서 갈피의 마이크를 켠 뒤 다시 시도해 주세요.',
    },
    storageFull: {
      title: '저장 공간이 부족해요',
      message: '기기에 녹음할 공간이 없어요. 공간을 확보한 뒤 다시 시도해 주세요.',
    },
    startFailed: {
      title: '녹음을 시작하지 못했어요',
      message: '통화 중이거나 다른 앱이 마이크를 쓰고 있을 수 있어요. 끝난 뒤 다시 시도해 주세요.',
    },
    interrupted: {
      title: '녹음을 멈추고 저장했어요',
      message: '전화나 다른 앱 때문에 녹음이 중단됐어요. 그때까지의 내용은 노트와 함께 저장했어요.',
    },
    stoppedForStorage: {
      title: '저장 공간이 거의 다 찼어요',
      message: '녹음을 멈추고 지금까지의 내용을 저장했어요. 다시 녹음하려면 공간을 확보해 주세요.',
    },
    saveFailed: {
      title: '녹음을 아직 저장하지 못했어요',
      message:
        '오디오는 이 기기에 남아 있지만 보관함에 넣지 못했어요. 저장 공간을 확인한 뒤 노트에서 다시 시도해 주세요.',
    },
  },
  unsaved: { review: '살펴보기', export: '오디오 내보내기', discard: '삭제' },
  discardTitle: '이 녹음을 삭제할까요?',
  discardMessage: '다른 사본이 없고 휴지통에도 남지 않아요.',

  player: {
    label: '녹음 플레이어',
    play: '녹음 재생',
    pause: '재생 일시 정지',
    position: '재생 위치',
    positionValue: '{{duration}} 중 {{elapsed}}',
    skipBack: '{{seconds}}초 뒤로',
    skipForward: '{{seconds}}초 앞으로',
    speed: '재생 속도, {{rate}}배',
    loading: '오디오 불러오는 중…',
    downloadFailed: '내려받지 못했어요. 연결을 확인하고 다시 재생해 주세요.',
    unplayable: '재생할 수 없는 오디오 파일이에요.',
    unavailableWhileRecording: '녹음을 마친 뒤 재생할 수 있어요',
    stampHint: '줄을 누르면 재생, 한 번 더 누르면 편집',
    ordinal: '녹음 {{total}}개 중 {{ordinal}}번째',
  },
  alreadyRecording: '다른 노트에서 녹음 중이에요. 그 녹음을 먼저 마쳐 주세요.',

  list: {
    title: '녹음 목록',
    emptyTitle: '아직 녹음이 없어요',
    emptyMessage: '녹음하면서 노트를 쓰면, 줄을 눌러 그 순간을 다시 들을 수 있어요.',
    record: '새로 녹음',
    stampCount_other: '연결된 줄 {{count, number}}개',
    options: '{{name}} 옵션',
    share: '오디오 공유',
    shareFailed: '오디오를 가져오지 못했어요. 연결을 확인해 주세요.',
    trash: '휴지통으로 이동',
    trashed: '녹음을 휴지통으로 옮겼어요',
  },

  transcript: {
    title: '녹취록',
    playFrom: '{{time}}부터 재생해요',
    edit: '녹취록 편집',
    transcribe: '녹취록 만들기',
    transcribeAgain: '녹취록 다시 만들기',
    transcribeAgainHint: '설정에서 고른 언어로 새로 만들어 지금 녹취록을 바꿔요',
    noneTitle: '아직 녹취록이 없어요',
    noneMessage: '기기 안에서 음성을 글로 옮겨요. 검색도 할 수 있어요.',
    unreadable: '녹취록이 너무 크거나 UTF-8 텍스트가 아니어서 여기에 표시할 수 없어요.',
    waiting: '녹취록 대기 중',
    progress: '녹취록 만드는 중… {{percentage}}%',
    progressMessage: '이 기기 안에서 처리해요. 그동안 노트를 계속 써도 돼요.',
    unavailable: '녹취록을 만들 수 없어요',
    failures: {
      permissionDenied:
        '녹음은 그대로 있어요. 설정에서 갈피의 음성 인식과 마이크를 켠 뒤 다시 시도해 주세요.',
      unsupportedLanguage:
        '녹음은 그대로 있지만, 선택한 언어는 이 기기 안에서 인식할 수 없어요. 키보드 설정에서 그 언어의 받아쓰기를 켜거나 갈피에서 다른 언어를 골라 주세요.',
      recognitionFailed: '녹음은 그대로 있어요. 음성 인식이 도중에 멈췄어요.',
      noSpeech: '말소리를 찾지 못했어요. 갈피 설정에서 음성 인식 언어를 확인해 주세요.',
      downloadFailed: '오디오가 이 기기에 없어요. 연결을 확인한 뒤 다시 시도해 주세요.',
    },
  },
};
