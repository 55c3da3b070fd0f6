import { useNavigation } from "@react-navigation/native";
import type { NodeId } from "../../src/clinical/nodeIds";
import type { NodeOption } from "../../src/protocols/protocolNode";
import { advancePosition, getStartPosition } from "../../src/protocols/protocolPosition";
import { getNode, type ProtocolId } from "../../src/protocols/protocols";
import type { ProtocolPosition } from "../../src/record/sessionRecord";
import { useAppDispatch, useAppSelector, useAppStore } from "../../src/store/hooks";
import { selectProtocolPosition } from "../../src/store/selectors/protocolSelectors";
import {
  selectHasOpenSession,
  selectIsInUse,
  selectPhase,
} from "../../src/store/selectors/sessionSelectors";
import { answerProtocolStep, saveProtocolPosition } from "../../src/store/thunks/protocolThunks";
import { useShowLiveSession } from "../session/useShowLiveSession";

/**
 * Returns a function that shows a protocol step. The position goes into the record if it is the
 * session's own, and otherwise into the route.
 */
export function useShowPosition(): (position: ProtocolPosition) => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  return (position) => {
    const isSaved = dispatch(saveProtocolPosition(position));
    // A protocol under the Live Session is not returned to, so closing this one leads back there.
    const routeNames = navigation.getState()?.routes.map((route) => route.name) ?? [];
    const pop = routeNames.lastIndexOf("Protocol") > routeNames.lastIndexOf("LiveSession");
    navigation.navigate("Protocol", isSaved ? {} : { position }, { pop });
  };
}

/** Returns a function that answers a step. The loss of a pulse also opens the Live Session. */
export function useAnswerStep(): (position: ProtocolPosition, option: NodeOption) => void {
  const store = useAppStore();
  const showLiveSession = useShowLiveSession();
  const showPosition = useShowPosition();

  return (position, option) => {
    const previousPhase = selectPhase(store.getState());
    showPosition(store.dispatch(answerProtocolStep(position, option)));
    const startsArrest = previousPhase !== "arrest" && selectPhase(store.getState()) === "arrest";
    if (startsArrest && getNode(position.nodeId).protocolId !== "cardiacArrest") {
      showLiveSession();
    }
  };
}

/** Returns a function that opens a protocol where the session left it, or else at its start. */
export function useOpenProtocol(): (protocolId: ProtocolId) => void {
  const store = useAppStore();
  const navigation = useNavigation();

  return (protocolId) => {
    const position = selectIsInUse(store.getState()) && selectProtocolPosition(store.getState());
    const resumes =
      protocolId !== "assessment" && position && getNode(position.nodeId).protocolId === protocolId;
    navigation.navigate("Protocol", resumes ? {} : { position: getStartPosition(protocolId) });
  };
}

/** Returns a function that opens one step for reading, as a link does. */
export function useReadStep(): (nodeId: NodeId) => void {
  const navigation = useNavigation();
  const hasOpenSession = useAppSelector(selectHasOpenSession);

  return (nodeId) => {
    // In an arrest, only a step that was reached by a link is shown in place of the current one.
    const linkedPosition = advancePosition(
      getStartPosition(getNode(nodeId).protocolId),
      nodeId,
      null,
    );
    navigation.navigate("Protocol", {
      position: hasOpenSession ? linkedPosition : { nodeId, path: [] },
    });
  };
}
