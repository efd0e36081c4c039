CREATE TABLE database_epoch (
    id uuid NOT NULL,
    PRIMARY KEY (id)
);
INSERT INTO database_epoch (id) VALUES (gen_random_uuid());

CREATE TABLE companies (
    id uuid NOT NULL,
    name text NOT NULL,
    triangle_points_to text NOT NULL,
    default_view_side text NOT NULL,
    created_at timestamptz DEFAULT now() NOT NULL,
    sync_timestamp timestamptz DEFAULT 'epoch' NOT NULL,
    PRIMARY KEY (id)
);

CREATE TABLE members (
    id uuid NOT NULL,
    company_id uuid NOT NULL,
    role text NOT NULL,
    display_name text NOT NULL,
    email text NOT NULL,
    PRIMARY KEY (id, company_id),
    FOREIGN KEY (company_id) REFERENCES companies (id) ON DELETE CASCADE
);
CREATE INDEX ix_members_company_id ON members (company_id);

CREATE TABLE invites (
    code text NOT NULL,
    company_id uuid NOT NULL,
    role text NOT NULL,
    email text,
    created_by uuid NOT NULL,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    used_by uuid,
    PRIMARY KEY (code),
    FOREIGN KEY (company_id) REFERENCES companies (id) ON DELETE CASCADE
);
CREATE INDEX ix_invites_company_id ON invites (company_id);

CREATE TABLE users (
    id uuid NOT NULL,
    company_id uuid NOT NULL,
    email text NOT NULL,
    password_hash text NOT NULL,
    PRIMARY KEY (id),
    FOREIGN KEY (company_id, id) REFERENCES members (company_id, id) ON DELETE CASCADE,
    UNIQUE (email)
);
CREATE INDEX ix_users_company_id ON users (company_id);

CREATE TABLE logins (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (id),
    FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
);
CREATE INDEX ix_logins_user_id ON logins (user_id);

CREATE TABLE refresh_tokens (
    token_hash text NOT NULL,
    login_id uuid NOT NULL,
    generation integer NOT NULL,
    PRIMARY KEY (token_hash),
    FOREIGN KEY (login_id) REFERENCES logins (id) ON DELETE CASCADE
);
CREATE INDEX ix_refresh_tokens_login_id ON refresh_tokens (login_id);

CREATE TABLE password_resets (
    user_id uuid NOT NULL,
    code_hash text NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, code_hash),
    FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
);

CREATE TABLE record_versions (
    id uuid NOT NULL,
    company_id uuid NOT NULL,
    type text NOT NULL,
    updated_at timestamptz NOT NULL,
    updated_by uuid,
    deleted_at timestamptz,
    server_updated_at timestamptz NOT NULL,
    size_bytes integer NOT NULL,
    PRIMARY KEY (id, company_id, type),
    FOREIGN KEY (company_id) REFERENCES companies (id) ON DELETE CASCADE
);
CREATE INDEX ix_record_versions_cursor ON record_versions (company_id, server_updated_at);

CREATE TABLE official_series (
    id uuid NOT NULL,
    updated_at timestamptz NOT NULL,
    data json NOT NULL,
    PRIMARY KEY (id)
);

CREATE TABLE series (
    id uuid NOT NULL,
    company_id uuid NOT NULL,
    name text NOT NULL,
    material text NOT NULL,
    source text NOT NULL,
    version integer NOT NULL,
    manufacturer text,
    source_citation text NOT NULL,
    notes text NOT NULL,
    opening_types text[] NOT NULL,
    hinge_types text[] NOT NULL,
    constants json NOT NULL,
    pane_rules json NOT NULL,
    PRIMARY KEY (id, company_id),
    FOREIGN KEY (company_id) REFERENCES companies (id) ON DELETE CASCADE
);

CREATE TABLE profiles (
    series_id uuid NOT NULL,
    company_id uuid NOT NULL,
    position integer NOT NULL,
    id uuid NOT NULL,
    code text NOT NULL,
    name text NOT NULL,
    role text NOT NULL,
    scope text NOT NULL,
    leaf_count integer,
    qty_formula text NOT NULL,
    formula text NOT NULL,
    angle_deg integer NOT NULL,
    end_angle_deg integer,
    stock_length_mm integer NOT NULL,
    side text NOT NULL,
    PRIMARY KEY (series_id, company_id, position),
    FOREIGN KEY (company_id, series_id) REFERENCES series (company_id, id) ON DELETE CASCADE
);

CREATE TABLE clients (
    id uuid NOT NULL,
    company_id uuid NOT NULL,
    name text NOT NULL,
    phone text,
    notes text NOT NULL,
    PRIMARY KEY (id, company_id),
    FOREIGN KEY (company_id) REFERENCES companies (id) ON DELETE CASCADE
);

CREATE TABLE projects (
    id uuid NOT NULL,
    company_id uuid NOT NULL,
    client_id uuid NOT NULL,
    name text NOT NULL,
    site_address text NOT NULL,
    PRIMARY KEY (id, company_id),
    FOREIGN KEY (company_id) REFERENCES companies (id) ON DELETE CASCADE
);

CREATE TABLE variants (
    id uuid NOT NULL,
    company_id uuid NOT NULL,
    project_id uuid NOT NULL,
    name text NOT NULL,
    color text NOT NULL,
    finish text NOT NULL,
    PRIMARY KEY (id, company_id),
    FOREIGN KEY (company_id) REFERENCES companies (id) ON DELETE CASCADE
);

CREATE TABLE openings (
    id uuid NOT NULL,
    company_id uuid NOT NULL,
    project_id uuid NOT NULL,
    variant_id uuid NOT NULL,
    series_id uuid NOT NULL,
    created_at timestamptz NOT NULL,
    type text NOT NULL,
    ref text NOT NULL,
    room text NOT NULL,
    width_mm integer NOT NULL,
    height_mm integer NOT NULL,
    additional_width_readings_mm integer[] NOT NULL,
    additional_height_readings_mm integer[] NOT NULL,
    qty integer NOT NULL,
    diag1_mm integer,
    diag2_mm integer,
    tolerance_mm integer NOT NULL,
    gap_left_mm integer NOT NULL,
    gap_right_mm integer NOT NULL,
    gap_top_mm integer NOT NULL,
    gap_bottom_mm integer NOT NULL,
    mount_side text NOT NULL,
    view_side text NOT NULL,
    hinge text NOT NULL,
    glazing text NOT NULL,
    notes text NOT NULL,
    calculation_id uuid NOT NULL,
    series_version integer NOT NULL,
    series_name text NOT NULL,
    series_manufacturer text,
    panes json NOT NULL,
    calculation_errors json NOT NULL,
    PRIMARY KEY (id, company_id),
    FOREIGN KEY (company_id) REFERENCES companies (id) ON DELETE CASCADE
);

CREATE TABLE sections (
    opening_id uuid NOT NULL,
    company_id uuid NOT NULL,
    position integer NOT NULL,
    id uuid NOT NULL,
    kind text NOT NULL,
    width_mm integer NOT NULL,
    leaf_count integer NOT NULL,
    hinge text,
    hinge_type text,
    swing_direction text,
    top_light_height_mm integer,
    PRIMARY KEY (opening_id, company_id, position),
    FOREIGN KEY (company_id, opening_id) REFERENCES openings (company_id, id) ON DELETE CASCADE
);

CREATE TABLE cut_pieces (
    opening_id uuid NOT NULL,
    company_id uuid NOT NULL,
    position integer NOT NULL,
    id uuid NOT NULL,
    profile_id uuid NOT NULL,
    code text NOT NULL,
    name text NOT NULL,
    role text NOT NULL,
    side text NOT NULL,
    length_mm integer NOT NULL,
    qty integer NOT NULL,
    angle_deg integer NOT NULL,
    end_angle_deg integer NOT NULL,
    stock_length_mm integer NOT NULL,
    PRIMARY KEY (opening_id, company_id, position),
    FOREIGN KEY (company_id, opening_id) REFERENCES openings (company_id, id) ON DELETE CASCADE
);

CREATE TABLE survey_signatures (
    id uuid NOT NULL,
    company_id uuid NOT NULL,
    project_id uuid NOT NULL,
    signer_name text NOT NULL,
    signed_at timestamptz NOT NULL,
    svg_path text NOT NULL,
    openings_hash text NOT NULL,
    PRIMARY KEY (id, company_id),
    FOREIGN KEY (company_id) REFERENCES companies (id) ON DELETE CASCADE
);

CREATE TABLE media (
    id uuid NOT NULL,
    company_id uuid NOT NULL,
    opening_id uuid NOT NULL,
    kind text NOT NULL,
    created_at timestamptz NOT NULL,
    duration_s integer,
    object_key text,
    PRIMARY KEY (id, company_id),
    FOREIGN KEY (company_id) REFERENCES companies (id) ON DELETE CASCADE
);

CREATE TABLE media_deletions (
    company_id uuid NOT NULL,
    PRIMARY KEY (company_id)
);

CREATE TABLE piece_checks (
    id uuid NOT NULL,
    company_id uuid NOT NULL,
    opening_id uuid NOT NULL,
    cut_piece_id uuid NOT NULL,
    unit_index integer NOT NULL,
    checked boolean NOT NULL,
    PRIMARY KEY (id, company_id),
    FOREIGN KEY (company_id) REFERENCES companies (id) ON DELETE CASCADE
);

CREATE TABLE opening_stages (
    id uuid NOT NULL,
    company_id uuid NOT NULL,
    opening_id uuid NOT NULL,
    stage text NOT NULL,
    PRIMARY KEY (id, company_id),
    FOREIGN KEY (company_id) REFERENCES companies (id) ON DELETE CASCADE
);

CREATE TABLE bar_plans (
    id uuid NOT NULL,
    company_id uuid NOT NULL,
    project_id uuid NOT NULL,
    created_at timestamptz NOT NULL,
    "group" json NOT NULL,
    stock_length_mm integer NOT NULL,
    kerf_mm integer NOT NULL,
    end_trim_mm integer NOT NULL,
    parts json NOT NULL,
    bars json NOT NULL,
    oversize_piece_ids json NOT NULL,
    waste_pct double precision NOT NULL,
    is_optimal boolean NOT NULL,
    ffd_bar_count integer NOT NULL,
    PRIMARY KEY (id, company_id),
    FOREIGN KEY (company_id) REFERENCES companies (id) ON DELETE CASCADE
);

CREATE TABLE offcuts (
    id uuid NOT NULL,
    company_id uuid NOT NULL,
    "group" json NOT NULL,
    profile_name text NOT NULL,
    length_mm integer NOT NULL,
    reserved_by_bar_plan_id uuid,
    PRIMARY KEY (id, company_id),
    FOREIGN KEY (company_id) REFERENCES companies (id) ON DELETE CASCADE
);
