/** How a role's channel is recognised. */
export interface RolePattern {
  /** Matched against `ParsedChannelName.quantity`, in order of preference. */
  names: readonly RegExp[];
  /** Rules out a look-alike, such as a sensor's voltage. */
  unit?: RegExp;
}

/** A log made with a list that holds "Â°" has that unit too. */
const ANGLE_UNIT = /^(|.*[°º].*|deg.*|crk?|ca|kw)$/i;
const PRESSURE_UNIT = /^(|[hkm]?pa|m?bar|psi[ag]?)$/i;

export const ENGINE_SPEED_PATTERN: RolePattern = {
  names: [/^(eng|engine|motor) ?(speed|rpm)$/, /^rpm$/],
  unit: /^(|rpm|1?\/min|r\/min|u\/min)$/i
};

export const PEDAL_PATTERN: RolePattern = {
  names: [
    /^((acc|accel|accelerator|gas|throttle) )?(pedal|ped)( (pos|position))?( [1d])?$/,
    /^(app|(accel|accelerator) (pos|position)|accelerator)$/,
    /^(tps|throttle)( (pos|position))?$/
  ],
  unit: /^(|%|percent)$/i
};

export const GEAR_PATTERN: RolePattern = {
  names: [/^gear$/, /^(engaged gear|gear (engaged|pos|position|number))$/]
};

export const VEHICLE_SPEED_PATTERN: RolePattern = {
  names: [/^(veh|vehicle|road|car) speed$/, /^(vss|speed)$/],
  unit: /^(km\/?hr?|kph|mph)$/i
};

/** The manifold comes last: at full load its target can lie out of reach. */
export const BOOST_PATTERN: RolePattern = {
  names: [
    /^boost( (press|pres|pressure))?( (abs|absolute))?$/,
    /^(put|charge( air)? (press|pres|pressure))$/,
    /^(map|(intake )?manifold( (abs|absolute))? (press|pres|pressure))$/
  ],
  unit: PRESSURE_UNIT
};

export const LAMBDA_PATTERN: RolePattern = {
  names: [
    /^(lambda|λ)( (value|(bank |b)?1))?$/,
    /^(afr|air fuel ratio|wideband( afr)?)( (bank |b)?1)?$/
  ],
  unit: /^(?!m?[va]$|%$)/i
};

/** Every channel that matches the first matching name gets the role. */
export const KNOCK_PATTERN: RolePattern = {
  names: [
    /^(knock( (retard|ret|correction|corr))?|kr|(ign|ignition|timing) (retard|correction|corr|pull))( (cyl|cylinder))? ?\d+$/,
    /^(cyl|cylinder) ?\d+ (knock( retard)?|kr|(timing )?(retard|correction))$/,
    /^(feedback knock|knock( (retard|correction))?( (avg|average|max))?|kr|timing pull)$/
  ],
  unit: ANGLE_UNIT
};

export const IGNITION_PATTERN: RolePattern = {
  names: [
    /^(ign|ignition|spark|timing)( (timing|angle|adv|advance))?( (avg|average))?$/,
    /^(ign|ignition)( (timing|angle))?( (cyl|cylinder))? ?1$/
  ],
  unit: ANGLE_UNIT
};

export const INTAKE_TEMPERATURE_PATTERN: RolePattern = {
  names: [/^(iat|(intake|charge)( air)? (temp|temperature))$/],
  unit: /^(?!m?v$)/i
};

/** Direct injection comes first, because its pump is the usual limit. */
export const FUEL_PRESSURE_PATTERN: RolePattern = {
  names: [
    /^(fp di|hpfp( (press|pressure))?|(fuel )?rail (press|pres|pressure)|fuel (press|pressure) (di|high))$/,
    /^(fp|fuel (press|pres|pressure))$/,
    /^(fp mpi|lpfp( (press|pressure))?)$/
  ],
  unit: PRESSURE_UNIT
};
