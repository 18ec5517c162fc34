import { router } from "expo-router";
import { useState } from "react";
import { apiClient, getApiFailure, type Schemas } from "@/api/client";
import { useRequest } from "@/api/useRequest";
import { describeRequestError, registerDevice } from "@/devices/actions";
import type { Device } from "@/devices/state";
import { getServices } from "@/platform/services";
import { Button } from "@/ui/Button";
import { Chips } from "@/ui/Choice";
import { Notice } from "@/ui/Notice";
import { goBack, Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { TextField } from "@/ui/TextField";

type Field = keyof Schemas["DeviceRegistration"];

const FIELD_ERRORS: Record<Field, string> = {
  model: "Enter the model, such as HDS-9 Live",
  serial: "Enter the serial number",
  softwareVersion: "Enter a version number, such as 20.1",
};
const FIELDS = Object.keys(FIELD_ERRORS) as Field[];

function useSupportedFamilyNames(): string[] {
  const request = useRequest("families", (signal) =>
    apiClient.get<{ families?: Schemas["DeviceFamily"][] }>("/device-families", { signal }),
  );
  const families = request.status === "success" ? (request.data.data.families ?? []) : [];
  return families.filter(({ supportsSync }) => supportsSync).map(({ name }) => name);
}

/** With `device`, edits its model and software version. */
export function RegisterScreen({ device }: { device?: Device }) {
  const { model = "", serial = "", softwareVersion = "" } = device ?? {};
  const [values, setValues] = useState({ model, serial, softwareVersion });
  const [invalidFields, setInvalidFields] = useState<Field[]>([]);
  const [problem, setProblem] = useState<string>();
  const [isBusy, setIsBusy] = useState(false);
  const familyNames = useSupportedFamilyNames();

  function setValue(field: Field, value: string) {
    setValues({ ...values, [field]: value });
    setInvalidFields(invalidFields.filter((invalidField) => invalidField !== field));
  }

  async function submitForm() {
    const blankFields = FIELDS.filter((field) => !values[field].trim());
    setInvalidFields(blankFields);
    setProblem(undefined);
    if (blankFields.length > 0) return;
    setIsBusy(true);
    try {
      const { id } = await registerDevice(values);
      getServices().system.playHaptic("success");
      if (device) goBack();
      else router.replace(`/devices/${id}`);
    } catch (error) {
      const failure = getApiFailure(error);
      const refusedFields = FIELDS.filter((field) => failure.kind === "refused" && failure.field === field);
      setInvalidFields(refusedFields);
      if (refusedFields.length === 0) setProblem(describeRequestError(error));
    } finally {
      setIsBusy(false);
    }
  }

  const bindField = (field: Field) => ({
    value: values[field],
    error: invalidFields.includes(field) ? FIELD_ERRORS[field] : undefined,
    onChangeText: (value: string) => setValue(field, value),
    autoCorrect: false,
  });
  return (
    <Screen
      title={device ? "Edit device" : "Register device"}
      footer={<Button label={device ? "Save" : "Register"} isBusy={isBusy} onPress={submitForm} />}
    >
      <Text variant="secondary">You’ll find these on the About page of the plotter’s settings.</Text>
      {problem && <Notice tone="danger" title={problem} />}
      <TextField
        label="Model"
        placeholder="e.g. HDS-9 Live"
        maxLength={60}
        autoCapitalize="words"
        {...bindField("model")}
      />
      {familyNames.length > 0 && (
        <Chips
          label="Models that sync"
          options={familyNames.map((name) => ({ value: name, label: name }))}
          value={values.model}
          onChange={(name) => setValue("model", name)}
        />
      )}
      {!device && (
        <TextField label="Serial number" maxLength={40} autoCapitalize="characters" {...bindField("serial")} />
      )}
      <TextField
        label="Software version"
        placeholder="e.g. 20.1"
        maxLength={40}
        keyboardType="numbers-and-punctuation"
        onSubmitEditing={submitForm}
        {...bindField("softwareVersion")}
      />
    </Screen>
  );
}
