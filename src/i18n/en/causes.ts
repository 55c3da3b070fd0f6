export const causes = {
  hypovolemia: {
    name: "Hypovolaemia",
    clue: "Bleeding, trauma, sepsis; collapsed IVC",
    treatment: ["Give fluid or blood, and stop the bleeding."],
  },
  hypoxia: {
    name: "Hypoxia",
    clue: "Low SpO₂ earlier; blocked airway",
    treatment: ["Open the airway and ventilate with oxygen."],
  },
  acidosis: {
    name: "Acidosis",
    clue: "Renal failure, ketoacidosis; low pH",
    treatment: ["Ventilate properly. Bicarbonate is not routine."],
  },
  potassium: {
    name: "High or low potassium",
    clue: "High: dialysis, crush injury, peaked T. Low: diuretics, vomiting, U waves",
    treatment: [
      "High (ERC): calcium chloride {{firstDose.calciumChlorideArrest}} or gluconate {{firstDose.calciumGluconateArrest}}, a flush, then bicarbonate {{firstDose.bicarbonateArrest}}; also insulin with glucose. AHA considers these unproven in arrest.",
      "No inhaled salbutamol during the arrest.",
      "Low: replace potassium and magnesium per local protocol.",
    ],
  },
  hypothermia: {
    name: "Hypothermia",
    clue: "Cold exposure; low core temperature",
    treatment: [
      "Rewarm, by ECMO if possible.",
      "Under 30 °C: consider one shock, then hold shocks and epinephrine until 30 °C.",
    ],
  },
  tensionPneumothorax: {
    name: "Tension pneumothorax",
    clue: "One silent side; uneven chest rise",
    treatment: ["Decompress with a needle, then place a chest drain."],
  },
  tamponade: {
    name: "Tamponade",
    clue: "Full neck veins; effusion on ultrasound",
    treatment: ["Drain by pericardiocentesis or thoracotomy."],
  },
  toxins: {
    name: "Toxins",
    clue: "History, pupils, toxidrome",
    treatment: [
      "Opioid: naloxone, if it does not hinder CPR.",
      "Tricyclic: sodium bicarbonate.",
      "Local anaesthetic: 20% lipid {{firstDose.lipidArrest}}, or {{dose.lipidFixedBolus}} over 70 kg.",
    ],
  },
  pulmonaryEmbolism: {
    name: "Pulmonary embolism",
    clue: "DVT, sudden dyspnoea; large right ventricle",
    treatment: [
      "Confirmed: fibrinolysis or embolectomy. Suspected: consider fibrinolysis.",
      "AHA gives no dose; alteplase {{firstDose.alteplaseArrest}} as an IV bolus is customary.",
      "ERC: consider 60–90 min of CPR afterwards.",
    ],
  },
  coronaryThrombosis: {
    name: "Coronary thrombosis",
    clue: "Chest pain; ischaemic ECG",
    treatment: ["Arrange emergency angiography after ROSC."],
  },
};
