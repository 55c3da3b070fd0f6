import { getPatientAfter, timeCommands } from "../support/sessionBuilders";

function getPatient(commands) {
  return getPatientAfter(timeCommands(commands));
}

describe("the phase", () => {
  it.each(["on", "arrest", "vf", "pvt", "torsades", "pea", "asystole", "shock", "epinephrine"])(
    "is arrest after %s",
    (command) => {
      expect(getPatient(command).phase).toBe("arrest");
    },
  );

  it.each(["cardioversion", "atropine", "airway", "svt", "stable"])(
    "infers no pulse from %s",
    (command) => {
      expect(getPatient(command).phase).toBe("unknown");
    },
  );

  it.each(["shock", "epinephrine"])("keeps a pulse on record through %s", (command) => {
    expect(getPatient(`pulse, ${command}`).phase).toBe("pulse");
  });

  it.each([
    ["on", "arrest"],
    ["shock", "arrest"],
    ["rosc", "pulse"],
    ["asystole", "stopped"],
    ["epinephrine", "stopped"],
    ["note Family told", "stopped"],
  ])("after a stop and %s is %s", (command, expected) => {
    expect(getPatient(`on, stop, ${command}`).phase).toBe(expected);
  });

  it("ignores a voided event", () => {
    expect(getPatient("on, void 0").phase).toBe("unknown");
  });

  it("counts a restored event", () => {
    expect(getPatient("on, void 0, restore 0").phase).toBe("arrest");
  });

  it("orders simultaneous events by entry", () => {
    expect(getPatientAfter("1:00 vf, 1:00 rosc").phase).toBe("pulse");
  });
});

it.each(["rosc", "stop"])("turns CPR off at %s", (command) => {
  expect(getPatient(`on, ${command}`).isCprOn).toBe(false);
});

it("starts no pause when a pulse is lost", () => {
  expect(getPatient("on, rosc, arrest").pause).toBeNull();
});

describe("the rhythm", () => {
  it.each([
    ["is unknown in a new episode", "0:01 vf, 0:02 rosc, 0:03 on", undefined],
    ["is shockable after a shock with no rhythm", "0:01 shock", "shockable"],
    ["is shockable after a shock 31 s after PEA", "0:01 pea, 0:32 shock", "shockable"],
    ["stays PEA after a shock 30 s later", "0:01 pea, 0:31 shock", "pea"],
    ["is not set by a reported rhythm", "-1:00 vf", undefined],
    ["keeps Mobitz II when it is called too slow", "0:01 mobitzTwo, 0:02 bradycardia", "mobitzTwo"],
    ["survives the first Pulse present", "0:01 svt, 0:02 pulse", "svt"],
    ["ignores a rhythm with a pulse inside an arrest", "0:01 vf, 0:02 svt", "vf"],
  ])("%s", (_name, script, expected) => {
    expect(getPatientAfter(script).rhythm?.code).toBe(expected);
  });

  it("is cleared by Converted, with the QRS width and the stability", () => {
    expect(getPatient("pulse, unstable, wideQrs, atrialFibrillation, converted")).toMatchObject({
      rhythm: null,
      statedQrsWidth: null,
      stability: null,
    });
  });
});

it("carries the shock count across episodes, without the shocks given with a pulse", () => {
  expect(getPatient("shock, rosc, shock, cardioversion, on, shock").defibrillations).toHaveLength(
    2,
  );
});

it("drops a withdrawn finding", () => {
  expect(getPatient("torsades, finding asthma, withdraw torsades").findingIds).toEqual(["asthma"]);
});
