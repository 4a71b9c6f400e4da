// A question is { notebookRef, kind, questionText } and, where they apply:
//   getPageText            resolves to the text of the PDF page
//   passageText            the marked text, with its marginBox, markerBox or markerNumber
//   pageRef                the tablet page of the answer; by default the current one
//   strokes, candidates    the handwriting that was read, and its other readings
//   replacedInk            an AnswerInk that gives way to the answer
import { createStore } from 'zustand/vanilla';
import { DISSOLVE_DURATION_MS } from '../../constants/timing';
import { getNotebookKey, getPageKey } from '../../services/storage/pageRefs';
import { createQuestionRun } from './questionRun';
import { loadCurrentPage } from './tabletPages';
import { createTabletWriter } from './tabletWriter';

/** Earlier turns of a notebook that a language model sees, for follow-up questions. */
const MAX_HISTORY_LENGTH = 3;

const IDLE_STATE = { activeQuestion: null, reveals: {} };

function isSameNotebook(a, b) {
  return getNotebookKey(a) === getNotebookKey(b);
}

function isSamePage(a, b) {
  return getPageKey(a) === getPageKey(b);
}

/** Returns the notebook's { kind, phase, surface, answerInk, isFollowed, ... }, or null. */
export function selectActiveQuestion({ activeQuestion }, notebookRef) {
  return activeQuestion &&
    isSameNotebook(activeQuestion.notebookRef, notebookRef)
    ? activeQuestion
    : null;
}

/** Returns the segment that is being written on the page, unless the user has taken the pen. */
export function selectFollowedAnswer({ activeQuestion }, pageRef) {
  const answerInk = activeQuestion?.isFollowed && activeQuestion.answerInk;
  return answerInk && isSamePage(answerInk, pageRef) ? answerInk : null;
}

export function selectDissolvingStrokes({ dissolvingInk }, pageRef) {
  return dissolvingInk && isSamePage(dissolvingInk.pageRef, pageRef)
    ? dissolvingInk.strokes
    : null;
}

/** Returns the { code, question } of the tablet page's unanswered question, or null. */
export function selectFailure({ failure }, pageRef) {
  const failedPageRef = failure?.question.pageRef;
  return failedPageRef && isSamePage(failedPageRef, pageRef) ? failure : null;
}

/** Answers questions one at a time, in the order in which they were asked. */
export function createQuestionsStore(stores, services) {
  const blankPageSizes = new Map();
  const histories = new Map();
  let queue = Promise.resolve();
  let activeRun = null;
  let dissolveTimer = null;

  const store = createStore(() => ({
    ...IDLE_STATE,
    dissolvingInk: null,
    failure: null,
    discardedAnswerCount: 0,
    askQuestion,
    writeDictation,
    reportFailure,
    reportPenDown,
    dismissFailure: () => store.setState({ failure: null }),
    finishAnswer,
    stopAnswer: () => activeRun?.stopAnswer(),
    /** Sets the size that a page of the document takes when it is first written. */
    setBlankPageSize: (documentId, size) =>
      blankPageSizes.set(documentId, size),
  }));

  function updateActiveQuestion(patch) {
    store.setState(({ activeQuestion }) => ({
      activeQuestion: activeQuestion && { ...activeQuestion, ...patch },
    }));
  }

  function reportFailure(code, question) {
    store.setState({
      failure: { code, question, notebookRef: question.notebookRef },
    });
  }

  /** Once the user writes, the page no longer turns or scrolls to follow the answer. */
  function reportPenDown() {
    store.setState({ failure: null });
    if (store.getState().activeQuestion?.isFollowed) {
      updateActiveQuestion({ isFollowed: false });
    }
  }

  /** The page that is being read stays in view. */
  function finishAnswer() {
    if (store.getState().activeQuestion?.phase === 'writing') {
      updateActiveQuestion({ isFollowed: false });
    }
    activeRun?.finishAnswer();
  }

  function showDissolvingInk(dissolvingInk) {
    store.setState({ dissolvingInk });
    clearTimeout(dissolveTimer);
    dissolveTimer = setTimeout(
      () => store.setState({ dissolvingInk: null }),
      DISSOLVE_DURATION_MS,
    );
  }

  function showProgress({ reveals, segment }) {
    const { answerInk, isFollowed } = store.getState().activeQuestion;
    store.setState({ reveals });
    updateActiveQuestion({ phase: 'writing', answerInk: segment });
    if (
      isFollowed &&
      segment.surface === 'tablet' &&
      segment.id !== answerInk?.id
    ) {
      stores.notebooks.getState().showPage(segment, segment.tabletPageIndex);
    }
  }

  async function runQuestion(question, signal) {
    if (signal?.aborted) {
      return;
    }
    const { notebookRef, kind, questionText } = question;
    const notebookKey = getNotebookKey(notebookRef);
    const history = histories.get(notebookKey) ?? [];
    activeRun = createQuestionRun(stores, services.responder, question, {
      getBlankPageSize: () => blankPageSizes.get(notebookRef.documentId),
      onDissolve: showDissolvingInk,
      onProgress: showProgress,
      onComplete(answerText) {
        const turns = [...history, { questionText, answerText }];
        histories.set(notebookKey, turns.slice(-MAX_HISTORY_LENGTH));
        updateActiveQuestion({ answerText });
      },
      onFailure: (error, retryQuestion) =>
        reportFailure(error.code, retryQuestion),
      onDiscard: () =>
        store.setState(({ discardedAnswerCount }) => ({
          discardedAnswerCount: discardedAnswerCount + 1,
        })),
    });
    signal?.addEventListener('abort', activeRun.cancelQuestion);
    store.setState({
      activeQuestion: {
        notebookRef,
        kind,
        surface: question.marginBox ? 'pdf' : 'tablet',
        phase: 'thinking',
        answerInk: null,
        answerText: null,
        isFollowed: true,
      },
    });
    await activeRun.answerQuestion(history);
    activeRun = null;
    store.setState(IDLE_STATE);
  }

  /** Writes spoken `text` at the cursor, as an undoable change, and returns its segments. */
  async function writeDictation(notebookRef, text) {
    const flowText = createTabletWriter(stores, {
      pageRef: await loadCurrentPage(stores, notebookRef),
      blankPageSize: blankPageSizes.get(notebookRef.documentId),
      fields: { noteId: null, role: 'dictation', caption: null, state: 'done' },
    });
    const segments = flowText(text);
    for (const segment of segments) {
      stores.ink.getState().addAnswers(segment, [segment]);
    }
    stores.notebooks
      .getState()
      .showPage(notebookRef, segments[0].tabletPageIndex);
    return segments;
  }

  /** A spoken question is first written on the page, where it stays if it gets no answer. */
  async function attachDictation(question) {
    if (question.kind !== 'voice' || question.replacedInk) {
      return question;
    }
    const [segment] = await writeDictation(
      question.notebookRef,
      question.questionText,
    );
    return { ...question, pageRef: segment, replacedInk: segment };
  }

  /** Queues `question`. `signal` withdraws it, until its answer starts. */
  async function askQuestion(question, { signal } = {}) {
    store.setState({ failure: null });
    const queuedQuestion = await attachDictation(question);
    queue = queue.then(() => runQuestion(queuedQuestion, signal));
    await queue;
  }

  return store;
}
