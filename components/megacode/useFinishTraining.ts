import { StackActions, useNavigation } from "@react-navigation/native";
import { useAppDispatch, useAppSelector } from "../../src/store/hooks";
import { selectMegacodeSession } from "../../src/store/selectors/megacodeSelectors";
import { endTraining } from "../../src/store/thunks/megacodeThunks";

/** Returns a function that ends the open run, and shows its debrief or its score sheet. */
export function useFinishTraining(): () => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const session = useAppSelector(selectMegacodeSession);

  return () => {
    if (!session) return;
    navigation.dispatch(StackActions.popToTop());
    navigation.navigate(session.practice ? "SessionReview" : "MegacodeScore", {
      sessionId: session.id,
    });
    dispatch(endTraining());
  };
}
