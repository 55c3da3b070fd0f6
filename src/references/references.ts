import type { ProtocolId } from "../protocols/protocols";

export interface Reference {
  id: string;
  authors: string;
  title: string;
  source: string;
  doi: string;
  protocolIds: ProtocolId[];
}

const AHA_GUIDELINES =
  "American Heart Association Guidelines for Cardiopulmonary Resuscitation and Emergency Cardiovascular Care";
const ADVANCED_LIFE_SUPPORT: ProtocolId[] = ["cardiacArrest", "tachycardia", "bradycardia"];

export const REFERENCES: Reference[] = [
  {
    id: "ilcor2025",
    authors: "Drennan IR, et al.",
    title:
      "Advanced Life Support: 2025 International Liaison Committee on Resuscitation Consensus on Science With Treatment Recommendations",
    source: "Circulation. 2025;152(16 Suppl 1):S72-S115.",
    doi: "10.1161/CIR.0000000000001360",
    protocolIds: ["cardiacArrest", "postRosc"],
  },
  {
    id: "aha2025Basic",
    authors: "Kleinman ME, Buick JE, Huber N, et al.",
    title: `Part 7: Adult Basic Life Support: 2025 ${AHA_GUIDELINES}`,
    source: "Circulation. 2025;152(16 Suppl 2):S448-S478.",
    doi: "10.1161/CIR.0000000000001369",
    protocolIds: ["assessment", "cardiacArrest"],
  },
  {
    id: "aha2025Advanced",
    authors: "Wigginton JG, Agarwal S, Bartos JA, et al.",
    title: `Part 9: Adult Advanced Life Support: 2025 ${AHA_GUIDELINES}`,
    source: "Circulation. 2025;152(16 Suppl 2):S538-S577.",
    doi: "10.1161/CIR.0000000000001376",
    protocolIds: ["assessment", ...ADVANCED_LIFE_SUPPORT],
  },
  {
    id: "aha2025Special",
    authors: "Cao D, Arens AM, Chow SL, et al.",
    title: `Part 10: Adult and Pediatric Special Circumstances of Resuscitation: 2025 ${AHA_GUIDELINES}`,
    source: "Circulation. 2025;152(16 Suppl 2):S578-S672.",
    doi: "10.1161/CIR.0000000000001380",
    protocolIds: ["cardiacArrest", "bradycardia"],
  },
  {
    id: "aha2025PostArrest",
    authors: "Hirsch KG, Amorim E, Coppler PJ, et al.",
    title: `Part 11: Post-Cardiac Arrest Care: 2025 ${AHA_GUIDELINES}`,
    source: "Circulation. 2025;152(16 Suppl 2):S673-S718.",
    doi: "10.1161/CIR.0000000000001375",
    protocolIds: ["postRosc"],
  },
  {
    id: "erc2025Advanced",
    authors: "Soar J, Böttiger BW, et al.",
    title: "European Resuscitation Council Guidelines 2025 Adult Advanced Life Support",
    source: "Resuscitation. 2025;215(Suppl 1):110769.",
    doi: "10.1016/j.resuscitation.2025.110769",
    protocolIds: ADVANCED_LIFE_SUPPORT,
  },
  {
    id: "erc2025Special",
    authors: "Lott C, Karageorgos V, Abelairas-Gomez C, et al.",
    title: "European Resuscitation Council Guidelines 2025 Special Circumstances in Resuscitation",
    source: "Resuscitation. 2025;215(Suppl 1):110753.",
    doi: "10.1016/j.resuscitation.2025.110753",
    protocolIds: ["cardiacArrest", "bradycardia"],
  },
  {
    id: "erc2025PostArrest",
    authors: "Nolan JP, Sandroni C, Cariou A, et al.",
    title:
      "European Resuscitation Council and European Society of Intensive Care Medicine Guidelines 2025 Post-Resuscitation Care",
    source: "Resuscitation. 2025;215(Suppl 1):110809.",
    doi: "10.1016/j.resuscitation.2025.110809",
    protocolIds: ["postRosc"],
  },
  {
    id: "aha2023Update",
    authors: "Perman SM, et al.",
    title:
      "2023 American Heart Association Focused Update on Adult Advanced Cardiovascular Life Support",
    source: "Circulation. 2024;149(5):e254-e273.",
    doi: "10.1161/CIR.0000000000001194",
    protocolIds: ["cardiacArrest", "postRosc"],
  },
  {
    id: "aha2020",
    authors: "Panchal AR, Bartos JA, Cabañas JG, et al.",
    title: `Part 3: Adult Basic and Advanced Life Support: 2020 ${AHA_GUIDELINES}`,
    source: "Circulation. 2020;142(16 Suppl 2):S366-S468.",
    doi: "10.1161/CIR.0000000000000916",
    protocolIds: ADVANCED_LIFE_SUPPORT,
  },
  {
    id: "ilcor2020",
    authors: "Soar J, Berg KM, et al.",
    title:
      "Adult Advanced Life Support: 2020 International Consensus on Cardiopulmonary Resuscitation and Emergency Cardiovascular Care Science With Treatment Recommendations",
    source: "Resuscitation. 2020;156:A80-A119.",
    doi: "10.1016/j.resuscitation.2020.09.012",
    protocolIds: ["cardiacArrest"],
  },
  {
    id: "bradycardia2018",
    authors: "Kusumoto FM, Schoenfeld MH, Barrett C, et al.",
    title:
      "2018 ACC/AHA/HRS Guideline on the Evaluation and Management of Patients With Bradycardia and Cardiac Conduction Delay",
    source: "Circulation. 2019;140(8):e382-e482.",
    doi: "10.1161/CIR.0000000000000628",
    protocolIds: ["bradycardia"],
  },
  {
    id: "svt2015",
    authors: "Page RL, Joglar JA, Caldwell MA, et al.",
    title:
      "2015 ACC/AHA/HRS Guideline for the Management of Adult Patients With Supraventricular Tachycardia",
    source: "Circulation. 2016;133(14):e506-e574.",
    doi: "10.1161/CIR.0000000000000311",
    protocolIds: ["tachycardia"],
  },
  {
    id: "af2023",
    authors: "Joglar JA, et al.",
    title:
      "2023 ACC/AHA/ACCP/HRS Guideline for the Diagnosis and Management of Atrial Fibrillation",
    source: "Circulation. 2024;149(1):e1-e156.",
    doi: "10.1161/CIR.0000000000001193",
    protocolIds: ["tachycardia"],
  },
  {
    id: "cprQuality2013",
    authors: "Meaney PA, Bobrow BJ, Mancini ME, et al.",
    title:
      "Cardiopulmonary Resuscitation Quality: Improving Cardiac Resuscitation Outcomes Both Inside and Outside the Hospital",
    source: "Circulation. 2013;128(4):417-435.",
    doi: "10.1161/CIR.0b013e31829d8654",
    protocolIds: ["cardiacArrest"],
  },
  {
    id: "revert2015",
    authors: "Appelboam A, Reuben A, Mann C, et al.",
    title:
      "Postural modification to the standard Valsalva manoeuvre for emergency treatment of supraventricular tachycardias (REVERT): a randomised controlled trial",
    source: "Lancet. 2015;386(10005):1747-1753.",
    doi: "10.1016/S0140-6736(15)61485-4",
    protocolIds: ["tachycardia"],
  },
  {
    id: "utstein2019",
    authors: "Nolan JP, Berg RA, Andersen LW, et al.",
    title:
      "Cardiac Arrest and Cardiopulmonary Resuscitation Outcome Reports: Update of the Utstein Resuscitation Registry Template for In-Hospital Cardiac Arrest",
    source: "Circulation. 2019;140(18):e746-e757.",
    doi: "10.1161/CIR.0000000000000710",
    protocolIds: ["cardiacArrest"],
  },
];
